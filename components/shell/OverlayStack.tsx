import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/shell/OverlayHost';
import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

/**
 * A stack with its own overlays and insets, since a native modal covers those of the screen beneath.
 * Pages need it too: iOS presents a page as a modal when it opens above one.
 */
export function OverlayStack(): ReactElement {
  const isFocused = useIsFocused();
  return (
    <SafeAreaProvider>
      <OverlayHost isTopmost={isFocused}>
        <Stack screenOptions={STACK_SCREEN_OPTIONS} />
      </OverlayHost>
    </SafeAreaProvider>
  );
}
