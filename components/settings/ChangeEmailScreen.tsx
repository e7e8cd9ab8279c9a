import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormEmailField } from '@/components/form/FormEmailField';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { ServerSubmitButton } from '@/components/form/ServerSubmitButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { api } from '@/services/api/client';
import { showToast } from '@/stores/toast';
import { emailChangeSchema } from '@/utils/accountSchemas';

export function ChangeEmailScreen(): ReactElement {
  const { t } = useTranslation();
  const practitioner = usePractitioner();
  const { refreshRecord } = useServerCache();
  const form = useValidatedForm({
    schema: emailChangeSchema,
    defaultValues: { email: '', password: '' },
    errorFields: { invalid_password: 'password', email_taken: 'email' },
    onSubmit: async (fields): Promise<void> => {
      await api.post('/auth/email', fields);
      await refreshRecord('practitioner', practitioner.id);
      showToast({ tone: 'success', message: t('settings.email.changed', { email: fields.email }) });
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      header={<PageHeader title={t('settings.email.title')} dismissal="close" />}
      footer={<ServerSubmitButton form={form} label={t('common.save')} />}
    >
      <Text color="muted">{t('settings.email.message', { email: practitioner.email })}</Text>
      <FormEmailField
        control={form.control}
        name="email"
        label={t('settings.email.newEmail')}
        hint={t('settings.email.newEmailHint')}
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
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
