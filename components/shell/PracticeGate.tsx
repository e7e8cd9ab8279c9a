import { Redirect } from 'expo-router';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutView } from '@/components/lock/SignOutView';
import { LaunchScreen } from '@/components/shell/LaunchScreen';
import { Button } from '@/components/ui/Button';
import { LoadError } from '@/components/ui/LoadError';
import { Screen } from '@/components/ui/Screen';
import { usePractitionerState } from '@/hooks/data/usePractitioner';
import { useSessionStore } from '@/stores/session';
import { resolveLanguage } from '@/translation/languages';

/** Renders `children` only for a signed-in practitioner who has finished onboarding. */
export function PracticeGate({ children }: { children: ReactNode }): ReactElement {
  const status = useSessionStore((state) => state.status);
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'signedOut') return <Redirect href="/sign-in" />;
  return <OnboardingGate>{children}</OnboardingGate>;
}

function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const { t, i18n } = useTranslation();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const { data: practitioner, error, refetch, needsOnboarding } = usePractitionerState();
  const language = practitioner && resolveLanguage(practitioner.language);

  useEffect(() => {
    if (language && language !== i18n.language) void i18n.changeLanguage(language);
  }, [i18n, language]);

  if (practitioner) return children;
  if (needsOnboarding) return <Redirect href="/onboarding" />;
  if (isSigningOut) return <SignOutView onCancel={() => setIsSigningOut(false)} />;
  if (!error) return <LaunchScreen />;
  return (
    <Screen
      footer={
        <Button
          variant="plain"
          label={t('settings.signOut.action')}
          onPress={() => setIsSigningOut(true)}
        />
      }
    >
      <LoadError error={error} onRetry={refetch} />
    </Screen>
  );
}
