import { Redirect, Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { LaunchScreen } from '@/components/shell/LaunchScreen';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';
import { useSessionStore } from '@/stores/session';

export default function SignedOutLayout(): ReactElement {
  const status = useSessionStore((state) => state.status);
  if (status === 'loading') return <LaunchScreen />;
  if (status === 'signedIn') return <Redirect href="/agenda" />;
  return (
    <OverlayHost>
      <Stack screenOptions={STACK_SCREEN_OPTIONS} />
    </OverlayHost>
  );
}
