import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { useAction } from '@/hooks/useAction';
import { askConfirmation } from '@/stores/confirmation';
import { ONBOARDING_STEPS, type OnboardingStep } from '@/utils/onboarding';

interface OnboardingHeaderProps {
  step: OnboardingStep;
  onBack: (() => void) | undefined;
}

export function OnboardingHeader({ step, onBack }: OnboardingHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const stepNumber = ONBOARDING_STEPS.indexOf(step) + 1;
  const progressText = t('onboarding.progress', {
    step: stepNumber,
    total: ONBOARDING_STEPS.length,
  });
  const { run: confirmSignOut } = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: t('onboarding.signOut.title'),
      message: t('onboarding.signOut.message'),
      confirmLabel: t('onboarding.signOut.action'),
    });
    if (isConfirmed) await signOut();
  });

  return (
    <View className="gap-3 px-5 pb-3 pt-3">
      <View className="flex-row items-center gap-3">
        {onBack ? (
          <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        ) : (
          <BrandMark size={44} />
        )}
        <Text aria-hidden variant="secondary" weight="semibold" color="muted" className="flex-1">
          {progressText}
        </Text>
        <Button
          variant="link"
          label={t('onboarding.signOut.action')}
          onPress={() => confirmSignOut()}
          className="-mr-4 max-w-[60%]"
        />
      </View>
      <View
        accessible
        role="progressbar"
        aria-label={progressText}
        aria-valuemin={0}
        aria-valuemax={ONBOARDING_STEPS.length}
        aria-valuenow={stepNumber}
        className="flex-row gap-1.5"
      >
        {ONBOARDING_STEPS.map((name, index) => (
          <View
            key={name}
            className={`h-1.5 flex-1 rounded-full ${index < stepNumber ? 'bg-primary' : 'bg-surface-sunken'}`}
          />
        ))}
      </View>
    </View>
  );
}
