import { useMemo, type ReactElement } from 'react';

import { appRoutes } from '@/appRoutes';
import { PractitionerApp } from '@/components/shell/PractitionerApp';
import type { Adapters } from '@/services/adapters/types';

import { FakeCardControl } from './cardPayments/FakeCardControl';
import { fakeCardProvider } from './cardPayments/fakeCardProvider';

/** The practitioner app as it runs in development, on a phone and in the browser preview. */
export function DevelopmentApp({ adapters }: { adapters: Adapters }): ReactElement {
  const allAdapters = useMemo(() => ({ ...adapters, cardPayments: fakeCardProvider }), [adapters]);
  return (
    <>
      <PractitionerApp adapters={allAdapters} routes={appRoutes} />
      <FakeCardControl />
    </>
  );
}
