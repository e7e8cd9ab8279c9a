import { useState, type ReactElement, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDraft } from '@/hooks/data/useDraft';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { notesSchema } from '@/utils/notesSchema';

const VISIBLE_LINE_COUNT = 10;

interface NotesEditorScreenProps<T> {
  title: string;
  /** Whose notes these are, such as a client's name. */
  subject: string;
  draftKey: string;
  /** As it was when the editor opened. */
  record: T;
  onSave: (baseRecord: T, notes: string) => Promise<void>;
  /** Shown under the field. */
  children?: ReactNode;
}

/** A modal that edits private notes and keeps a draft of each change. */
export function NotesEditorScreen<T extends { notes: string | null }>({
  title,
  subject,
  draftKey,
  record,
  onSave,
  children,
}: NotesEditorScreenProps<T>): ReactElement {
  const { t } = useTranslation();
  const initialNotes = record.notes ?? '';
  const {
    initialDraft = initialNotes,
    baseRecord,
    saveDraft,
    clearDraft,
  } = useDraft(draftKey, record);
  const [isDraftRestored] = useState(initialDraft !== initialNotes);
  const form = useValidatedForm({
    schema: notesSchema,
    defaultValues: { notes: initialDraft },
    onSubmit: saveNotes,
  });
  const typedNotes = useWatch({ control: form.control, name: 'notes' });
  const leaveScreen = useDiscardGuard(typedNotes !== initialNotes, clearDraft);

  async function saveNotes({ notes }: { notes: string }): Promise<void> {
    await onSave(baseRecord, notes);
    clearDraft();
    leaveScreen();
  }

  return (
    <Screen
      header={<PageHeader title={title} dismissal="close" />}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <Text variant="heading">{subject}</Text>
      {isDraftRestored && <Notice icon="edit-3" message={t('clients.notes.draftRestored')} />}
      <FormTextField
        control={form.control}
        name="notes"
        label={t('clients.notes.title')}
        hint={t('clients.notes.privacy')}
        multiline
        numberOfLines={VISIBLE_LINE_COUNT}
        autoFocus
        onChangeText={(text) => (text === initialNotes ? clearDraft() : saveDraft(text))}
      />
      {children}
    </Screen>
  );
}
