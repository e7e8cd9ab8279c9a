import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WeeklyHoursField } from '@/components/availability/WeeklyHoursField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { OnboardingHeader } from '@/components/onboarding/OnboardingHeader';
import { ProfileStep } from '@/components/onboarding/ProfileStep';
import { ServicesStep } from '@/components/onboarding/ServicesStep';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useOnboarding } from '@/hooks/onboarding/useOnboarding';
import { useHardwareBack } from '@/hooks/useHardwareBack';

export function OnboardingSteps(): ReactElement {
  const { t } = useTranslation();
  const { step, goBack, currency, forms } = useOnboarding();
  useHardwareBack(() => goBack?.(), goBack !== undefined);

  return (
    <Screen
      // Each step starts scrolled to the top.
      key={step}
      header={<OnboardingHeader step={step} onBack={goBack} />}
      footer={
        <SubmitButton
          form={forms[step]}
          label={t(step === 'hours' ? 'onboarding.finish' : 'common.continue')}
        />
      }
    >
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t(`onboarding.${step}.title`)}
        </Text>
        <Text color="muted">{t(`onboarding.${step}.message`)}</Text>
      </View>
      {step === 'profile' && <ProfileStep control={forms.profile.control} />}
      {step === 'services' && <ServicesStep form={forms.services} currency={currency} />}
      {step === 'hours' && <WeeklyHoursField control={forms.hours.control} />}
    </Screen>
  );
}
