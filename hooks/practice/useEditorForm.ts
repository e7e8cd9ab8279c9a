import { router, type Href } from 'expo-router';
import type { FieldValues } from 'react-hook-form';

import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm, type ValidatedForm } from '@/hooks/useValidatedForm';

type EditorOptions<Input extends FieldValues, Output> = Omit<
  Parameters<typeof useValidatedForm<Input, Output>>[0],
  'onSubmit'
> & {
  /** May resolve to a route that replaces the editor. */
  onSave: (values: Output) => Promise<Href | void>;
};

export interface EditorForm<Input extends FieldValues, Output> extends ValidatedForm<
  Input,
  Output
> {
  /** Closes the editor without asking about unsaved edits. */
  close: () => void;
}

/** The form of a modal editor: it closes once saved, and asks before it discards edits. */
export function useEditorForm<Input extends FieldValues, Output = Input>({
  onSave,
  ...options
}: EditorOptions<Input, Output>): EditorForm<Input, Output> {
  const form = useValidatedForm<Input, Output>({ ...options, onSubmit: saveAndClose });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  async function saveAndClose(values: Output): Promise<void> {
    const nextRoute = await onSave(values);
    leaveScreen(nextRoute ? () => router.replace(nextRoute) : undefined);
  }

  return { ...form, close: () => leaveScreen() };
}
