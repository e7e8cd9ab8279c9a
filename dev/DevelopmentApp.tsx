import type { ReactElement } from 'react';

import { appRoutes } from '@/appRoutes';
import { PractitionerApp } from '@/components/shell/PractitionerApp';
import type { Adapters } from '@/services/adapters/types';

/** The practitioner app as it runs in development, on a phone and in the browser preview. */
export function DevelopmentApp({ adapters }: { adapters: Adapters }): ReactElement {
  return <PractitionerApp adapters={adapters} routes={appRoutes} />;
}
