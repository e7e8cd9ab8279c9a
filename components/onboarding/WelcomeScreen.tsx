import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BookingLinkCard } from '@/components/bookingPage/BookingLinkCard';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useHardwareBack } from '@/hooks/useHardwareBack';

function openAgenda(): void {
  router.dismissTo('/agenda');
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  useHardwareBack(openAgenda);
  return (
    <Screen footer={<Button label={t('onboarding.welcome.openAgenda')} onPress={openAgenda} />}>
      <View className="items-center gap-1 pt-4">
        <BrandMark size={64} />
        <Text role="heading" variant="title" className="pt-2 text-center">
          {t('onboarding.welcome.title')}
        </Text>
        <Text color="muted" className="text-center">
          {t('onboarding.welcome.message')}
        </Text>
      </View>
      <Notice
        tone="warning"
        icon="calendar"
        title={t('onboarding.welcome.adviceTitle')}
        message={t('onboarding.welcome.advice')}
      />
      <BookingLinkCard shareVariant="outline" />
    </Screen>
  );
}
