import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BirthDateField } from '@/components/clients/BirthDateField';
import { DuplicateNotice } from '@/components/clients/DuplicateNotice';
import { FormEmailField } from '@/components/form/FormEmailField';
import { FormPhoneField } from '@/components/form/FormPhoneField';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { NotesField } from '@/components/notes/NotesField';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useInputFormats } from '@/hooks/clients/useInputFormats';
import { useDraft } from '@/hooks/data/useDraft';
import { useWrites } from '@/hooks/data/useWrites';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToday } from '@/hooks/useToday';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { Client } from '@/types/models';
import {
  buildClientSchema,
  convertClientToValues,
  convertSearchToValues,
  getClientNotesDraftKey,
  type ClientFields,
  type ClientFormValues,
} from '@/utils/clientForm';
import { getFullName } from '@/utils/text';

/** Autofill is off throughout, since it would offer the practitioner's own details. */
const NAME_PROPS = { autoComplete: 'off', autoCapitalize: 'words', autoCorrect: false } as const;
const NEXT_KEY_PROPS = { enterKeyHint: 'next', submitBehavior: 'submit' } as const;

interface ClientFormScreenProps {
  /** Absent for a new client. */
  client?: Client;
  /** The search that a new client's form starts from. */
  searchText?: string;
}

export function ClientFormScreen({ client, searchText = '' }: ClientFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const formats = useInputFormats();
  const { createRecord, updateRecord } = useWrites();
  const [initialClient] = useState(client);
  const datePlaceholder = formats.datePattern
    .replace('DD', t('clients.form.birthDatePlaceholder.day'))
    .replace('MM', t('clients.form.birthDatePlaceholder.month'))
    .replace('YYYY', t('clients.form.birthDatePlaceholder.year'));

  const form = useValidatedForm<ClientFormValues, ClientFields>({
    schema: buildClientSchema(formats, useToday(), {
      'date.invalid': t('clients.form.birthDateInvalid', { pattern: datePlaceholder }),
      'date.future': t('errors.field.future_date'),
    }),
    defaultValues: initialClient
      ? convertClientToValues(initialClient, formats)
      : convertSearchToValues(searchText),
    onSubmit: saveClient,
  });
  const { control, setFocus } = form;
  const { isDirty, dirtyFields } = form.formState;
  const [first_name, last_name] = useWatch({ control, name: ['first_name', 'last_name'] });
  const draftSubject = initialClient ? undefined : getFullName({ first_name, last_name });
  const draft = useDraft(
    getClientNotesDraftKey(initialClient?.id ?? 'new-client'),
    initialClient ?? { notes: '' },
    draftSubject,
  );
  const leaveScreen = useDiscardGuard(isDirty, draft.clearDraft);
  const isChangingUsedEmail = dirtyFields.email && initialClient?.email && client?.next_visit_at;

  async function saveClient(fields: ClientFields): Promise<void> {
    if (initialClient) {
      await updateRecord('clients', { ...initialClient, ...draft.baseRecord }, fields);
      leaveScreen();
    } else {
      const { id } = await createRecord('clients', fields);
      leaveScreen(() => router.replace(`/client/${id}`));
    }
    draft.clearDraft();
    showSuccess(t('common.saved'));
  }

  return (
    <Screen
      header={
        <PageHeader
          title={t(client ? 'clients.detail.edit' : 'clients.form.newTitle')}
          dismissal="close"
        />
      }
      footer={
        <>
          <DuplicateNotice control={control} initialClient={initialClient} />
          <SubmitButton form={form} label={t('common.save')} />
        </>
      }
    >
      <FormTextField
        {...NAME_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="first_name"
        label={t('clients.form.firstName')}
        hint={client ? undefined : t('clients.form.requiredHint')}
        autoFocus={!client}
        onSubmitEditing={() => setFocus('last_name')}
      />
      <FormTextField
        {...NAME_PROPS}
        {...NEXT_KEY_PROPS}
        control={control}
        name="last_name"
        label={t('clients.form.lastName')}
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormPhoneField
        {...NEXT_KEY_PROPS}
        control={control}
        name="phone"
        label={t('clients.form.phone')}
        country={formats.country}
        autoComplete="off"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormEmailField
        {...NEXT_KEY_PROPS}
        control={control}
        name="email"
        label={t('clients.form.email')}
        hint={isChangingUsedEmail ? t('clients.form.emailChangeHint') : undefined}
        autoComplete="off"
        onSubmitEditing={() => setFocus('birth_date')}
      />
      <BirthDateField
        control={control}
        datePattern={formats.datePattern}
        placeholder={datePlaceholder}
      />
      {/* A new client's draft follows the name, so the field mounts again when that changes. */}
      <NotesField
        key={draftSubject}
        control={control}
        name="notes"
        label={t('clients.notes.title')}
        hint={t('clients.notes.privacy')}
        draft={draft}
      />
    </Screen>
  );
}
