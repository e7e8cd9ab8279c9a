import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ComponentProps, ReactElement } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Adapters } from '@/services/adapters/types';

interface PractitionerAppProps {
  adapters: Adapters;
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function PractitionerApp({ adapters, routes }: PractitionerAppProps): ReactElement {
  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="dark" />
      <ExpoRoot context={routes} />
    </AppProviders>
  );
}
