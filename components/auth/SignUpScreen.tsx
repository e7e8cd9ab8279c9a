import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AuthBackHeader } from '@/components/auth/AuthBackHeader';
import { AuthHeading } from '@/components/auth/AuthHeading';
import { FormEmailField } from '@/components/form/FormEmailField';
import { FormPasswordField } from '@/components/form/FormPasswordField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { signUpSchema } from '@/utils/accountSchemas';

const BENEFITS = [
  { key: 'booking', icon: 'globe' },
  { key: 'offline', icon: 'wifi-off' },
  { key: 'privacy', icon: 'shield' },
] as const;

export function SignUpScreen({ initialEmail }: { initialEmail: string }): ReactElement {
  const { t } = useTranslation();
  const { signUp } = useSessionActions();
  const form = useValidatedForm({
    schema: signUpSchema,
    defaultValues: { email: initialEmail, password: '' },
    errorFields: { email_taken: 'email' },
    onSubmit: signUp,
  });

  return (
    <Screen
      header={<AuthBackHeader />}
      footer={<SubmitButton form={form} label={t('auth.signUp.submit')} />}
    >
      <AuthHeading title={t('auth.signUp.title')} message={t('auth.signUp.message')} />
      <FormEmailField
        control={form.control}
        name="email"
        label={t('auth.email')}
        // iOS offers a strong password only beside a field of this type.
        textContentType="username"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        hint={t('auth.newPasswordHint')}
        autoComplete="new-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      <Card className="gap-3 p-4">
        {BENEFITS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconTile icon={icon} />
            <Text variant="secondary" weight="medium" className="flex-1">
              {t(`auth.signUp.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}
