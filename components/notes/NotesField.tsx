import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { get, useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, type FormFieldProps } from '@/components/form/FormTextField';
import type { Draft } from '@/hooks/data/useDraft';

interface NotesFieldProps<Input extends FieldValues, Output> extends Pick<
  FormFieldProps<Input, Output>,
  'control' | 'name' | 'label' | 'placeholder' | 'hint'
> {
  draft: Draft;
}

/** Mirrors the notes to `draft`, and starts from it unless something has been typed already. */
export function NotesField<Input extends FieldValues, Output>({
  control,
  name,
  draft,
  hint,
  ...fieldProps
}: NotesFieldProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState, formState } = useController({ control, name });
  const synchronizeDraft = useEffectEvent(() => {
    if (fieldState.isDirty) draft.saveDraft(field.value);
    else if (draft.initialDraft !== undefined) field.onChange(draft.initialDraft);
  });
  useEffect(() => synchronizeDraft(), []);

  const savedNotes: unknown = get(formState.defaultValues, name);
  const isRestored = fieldState.isDirty && field.value === draft.initialDraft;
  return (
    <FormTextField
      {...fieldProps}
      control={control}
      name={name}
      multiline
      hint={isRestored ? t('appointments.notes.draftRestored') : hint}
      onChangeText={(text) => (text === savedNotes ? draft.clearDraft() : draft.saveDraft(text))}
    />
  );
}
