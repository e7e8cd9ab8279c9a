import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '@/components/shell/OverlayHost';
import { STACK_SCREEN_OPTIONS } from '@/constants/navigation';

export default function ModalsLayout(): ReactElement {
  return (
    <SafeAreaProvider>
      <OverlayHost isModal>
        <Stack screenOptions={STACK_SCREEN_OPTIONS} />
      </OverlayHost>
    </SafeAreaProvider>
  );
}
