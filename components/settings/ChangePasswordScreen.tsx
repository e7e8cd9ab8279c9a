import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormPasswordField } from '@/components/form/FormPasswordField';
import { ServerSubmitButton } from '@/components/form/ServerSubmitButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { api } from '@/services/api/client';
import { showToast } from '@/stores/toast';
import { passwordChangeSchema } from '@/utils/accountSchemas';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: passwordChangeSchema,
    defaultValues: { current_password: '', password: '' },
    errorFields: { invalid_password: 'current_password' },
    onSubmit: async (fields): Promise<void> => {
      await api.post('/auth/password', fields);
      showToast({ tone: 'success', message: t('settings.password.changed') });
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <Screen
      header={<PageHeader title={t('settings.password.title')} dismissal="close" />}
      footer={<ServerSubmitButton form={form} label={t('common.save')} />}
    >
      <Text color="muted">{t('settings.password.message')}</Text>
      <FormPasswordField
        control={form.control}
        name="current_password"
        label={t('settings.password.current')}
        autoComplete="current-password"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('settings.password.new')}
        hint={t('auth.newPasswordHint')}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
