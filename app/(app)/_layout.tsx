import { Stack, useSegments } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { BookingToasts } from '@/components/agenda/BookingToasts';
import { LockGate } from '@/components/lock/LockGate';
import { PushNotifications } from '@/components/settings/PushNotifications';
import { OverlayHost } from '@/components/shell/OverlayHost';
import { PracticeGate } from '@/components/shell/PracticeGate';
import { ConnectionBanner } from '@/components/sync/ConnectionBanner';
import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

/** A page opened by a deep link has the tabs beneath it. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout(): ReactElement {
  // Pages and modals have their own `OverlayHost`.
  const isOnTabs = useSegments().some((segment) => segment === '(tabs)');
  return (
    <PracticeGate>
      <LockGate>
        <OverlayHost isTopmost={isOnTabs}>
          <BookingToasts />
          <PushNotifications />
          <ConnectionBanner />
          {/* Measures the insets again: under the connection banner the top inset is zero. */}
          <SafeAreaProvider>
            <Stack screenOptions={STACK_SCREEN_OPTIONS}>
              <Stack.Screen name="(tabs)" />
              <Stack.Screen name="(pages)" />
              <Stack.Screen
                name="(modals)"
                options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
              />
            </Stack>
          </SafeAreaProvider>
        </OverlayHost>
      </LockGate>
    </PracticeGate>
  );
}
