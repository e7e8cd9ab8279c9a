import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { OnboardingSteps } from '@/components/onboarding/OnboardingSteps';
import { LaunchScreen } from '@/components/shell/LaunchScreen';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { usePractitionerState } from '@/hooks/data/usePractitioner';
import { useSessionStore } from '@/stores/session';

/** It is outside the signed-in layout, which requires a practitioner, so it guards itself. */
export function OnboardingScreen(): ReactElement {
  const status = useSessionStore((state) => state.status);
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'signedOut') return <Redirect href="/sign-in" />;
  return <SignedInOnboarding />;
}

function SignedInOnboarding(): ReactElement {
  const { data: practitioner, error, needsOnboarding } = usePractitionerState();
  if (practitioner) return <Redirect href="/welcome" />;
  if (needsOnboarding) {
    return (
      <OverlayHost>
        <OnboardingSteps />
      </OverlayHost>
    );
  }
  // The signed-in layout shows the error and its retry, and leads back here if need be.
  return error ? <Redirect href="/agenda" /> : <LaunchScreen />;
}
