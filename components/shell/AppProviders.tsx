import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { LockProvider } from '@/components/lock/LockProvider';
import { DataProvider } from '@/hooks/data/DataProvider';
import { AdaptersContext } from '@/services/adapters/context';
import type { Adapters } from '@/services/adapters/types';
import { appResources } from '@/translation/appResources';
import { initializeI18n } from '@/translation/initializeI18n';
import { getDeviceLanguage } from '@/translation/languages';

initializeI18n(getDeviceLanguage(), appResources);

interface AppProvidersProps {
  adapters: Adapters;
  children: ReactNode;
}

export function AppProviders({ adapters, children }: AppProvidersProps): ReactElement {
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <KeyboardProvider>
          <DataProvider>
            <LockProvider>{children}</LockProvider>
          </DataProvider>
        </KeyboardProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}
