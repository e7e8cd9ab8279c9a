import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormPasswordField } from '@/components/form/FormPasswordField';
import { ServerSubmitButton } from '@/components/form/ServerSubmitButton';
import { LockEmblem } from '@/components/lock/LockEmblem';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { api } from '@/services/api/client';
import { unlockApp } from '@/stores/lock';
import { passwordConfirmationSchema } from '@/utils/accountSchemas';

interface PasswordUnlockViewProps {
  /** Absent when the device has neither biometrics nor a passcode. */
  onUseDevice?: () => void;
  onSignOut: () => void;
}

export function PasswordUnlockView({
  onUseDevice,
  onSignOut,
}: PasswordUnlockViewProps): ReactElement {
  const { t } = useTranslation();
  const form = useValidatedForm({
    schema: passwordConfirmationSchema,
    defaultValues: { password: '' },
    errorFields: { invalid_password: 'password' },
    onSubmit: async (fields) => {
      await api.post('/auth/unlock', fields);
      unlockApp();
    },
  });

  return (
    <Screen footer={<ServerSubmitButton form={form} icon="unlock" label={t('lock.unlock')} />}>
      <View className="items-center gap-4 pt-6">
        <LockEmblem />
        <Text role="heading" variant="title" className="text-center">
          {t('lock.title')}
        </Text>
      </View>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {!onUseDevice && <Notice message={t('lock.passcodeAdvice')} />}
      <View>
        {onUseDevice && <Button variant="link" label={t('lock.useDevice')} onPress={onUseDevice} />}
        <Button variant="plain" label={t('settings.signOut.action')} onPress={onSignOut} />
      </View>
    </Screen>
  );
}
