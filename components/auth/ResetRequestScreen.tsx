import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthBackHeader } from '@/components/auth/AuthBackHeader';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormEmailField } from '@/components/form/FormEmailField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { http } from '@/services/api/http';
import { resetRequestSchema } from '@/utils/accountSchemas';

export function ResetRequestScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const [recipient, setRecipient] = useState<string | null>(null);
  const form = useValidatedForm({
    schema: resetRequestSchema,
    defaultValues: { email: initialEmail },
    onSubmit: async ({ email }) => {
      await http.post('/auth/reset', { email, language: i18n.language });
      setRecipient(email);
    },
  });

  if (recipient !== null) {
    return (
      <Screen
        header={<AuthBackHeader />}
        footer={
          <>
            <Button
              label={t('auth.reset.backToSignIn')}
              onPress={() => router.dismissTo('/sign-in')}
            />
            <Button
              variant="plain"
              label={t('auth.reset.editEmail')}
              onPress={() => setRecipient(null)}
            />
          </>
        }
      >
        <StatusMessage
          icon="mail"
          title={t('auth.reset.sentTitle')}
          message={t('auth.reset.sentMessage', { email: recipient })}
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<AuthBackHeader />}
      footer={<SubmitButton form={form} label={t('auth.reset.submit')} />}
    >
      <AuthHeading title={t('auth.reset.title')} message={t('auth.reset.message')} />
      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        enterKeyHint="send"
        onSubmitEditing={form.submit}
      />
    </Screen>
  );
}
