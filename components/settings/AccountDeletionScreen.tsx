import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPasswordField } from '@/components/form/FormPasswordField';
import { FormTextField } from '@/components/form/FormTextField';
import { ServerSubmitButton } from '@/components/form/ServerSubmitButton';
import { ServerActionRow } from '@/components/settings/ServerActionRow';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/stores/toast';
import { buildAccountDeletionSchema } from '@/utils/accountSchemas';

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const { deleteAccount } = useSessionActions();
  const word = t('settings.deletion.confirmationWord');
  const form = useValidatedForm({
    schema: buildAccountDeletionSchema(word, t('settings.deletion.confirmationMismatch', { word })),
    defaultValues: { confirmation: '', password: '' },
    errorFields: { invalid_password: 'password' },
    onSubmit: async ({ password }) => {
      await deleteAccount(password);
      showToast({ tone: 'success', message: t('settings.deletion.deleted') });
    },
  });

  return (
    <Screen
      header={<PageHeader title={t('settings.deletion.title')} dismissal="close" />}
      footer={
        <ServerSubmitButton form={form} variant="danger" label={t('settings.deletion.submit')} />
      }
    >
      <Notice
        tone="error"
        icon="alert-triangle"
        title={t('settings.deletion.warningTitle')}
        message={t('settings.deletion.warning')}
      />
      <RowGroup>
        <ServerActionRow
          icon="download"
          title={t('settings.deletion.export')}
          subtitle={t('settings.deletion.exportHint')}
          href="/export-practice"
        />
      </RowGroup>
      <FormTextField
        control={form.control}
        name="confirmation"
        label={t('settings.deletion.confirmation', { word })}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="done"
      />
    </Screen>
  );
}
