import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LockEmblem } from '@/components/lock/LockEmblem';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { LOCK_TIMEOUT_MINUTES } from '@/utils/lockTimeout';

interface DeviceUnlockViewProps {
  onUnlock: () => void;
  onUsePassword: () => void;
  onSignOut: () => void;
}

export function DeviceUnlockView({
  onUnlock,
  onUsePassword,
  onSignOut,
}: DeviceUnlockViewProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      footer={
        <>
          <Button icon="unlock" label={t('lock.unlock')} onPress={onUnlock} />
          <Button variant="outline" label={t('lock.usePassword')} onPress={onUsePassword} />
          <Button variant="plain" label={t('settings.signOut.action')} onPress={onSignOut} />
        </>
      }
    >
      <View className="grow items-center justify-center gap-6 py-6">
        <LockEmblem />
        <View className="max-w-[320px] gap-1.5">
          <Text role="heading" variant="title" className="text-center">
            {t('lock.title')}
          </Text>
          <Text color="muted" className="text-center">
            {t('lock.message', { minutes: LOCK_TIMEOUT_MINUTES })}
          </Text>
        </View>
      </View>
    </Screen>
  );
}
