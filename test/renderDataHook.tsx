import { act, renderHook } from '@testing-library/react-native';
import { useEffect, type ReactNode } from 'react';

import { DataProvider } from '@/hooks/data/DataProvider';
import { usePractitionerState } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useSessionActions } from '@/hooks/session/useSessionActions';
import { AdaptersContext } from '@/services/adapters/context';
import { useSessionStore } from '@/stores/session';
import { TEST_PASSWORD } from '@/test/fakeApi/FakeApi';
import { advanceTime, createTestDevice, stopApp, type TestDeviceOptions } from '@/test/testDevice';

function OnboardingGate({ children }: { children: ReactNode }) {
  return usePractitionerState().data ? children : null;
}

function SessionGate({ children }: { children: ReactNode }) {
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  return isSignedIn ? <OnboardingGate>{children}</OnboardingGate> : null;
}

/** As `renderApp`, for a hook of the signed-in app: it mounts the data layer and no route. */
export async function renderDataHook<T>(useValue: () => T, options: TestDeviceOptions = {}) {
  const device = await createTestDevice(options);
  let sessionActions: ReturnType<typeof useSessionActions>;

  function SessionProbe() {
    const actions = useSessionActions();
    useEffect(() => void (sessionActions = actions));
    return null;
  }

  function Wrapper({ children }: { children: ReactNode }) {
    return (
      <AdaptersContext value={device.adapters}>
        <DataProvider>
          <SessionProbe />
          <SessionGate>{children}</SessionGate>
        </DataProvider>
      </AdaptersContext>
    );
  }

  async function startApp() {
    const view = renderHook(() => ({ value: useValue(), writes: useWrites() }), {
      wrapper: Wrapper,
    });
    await advanceTime();
    return view;
  }

  async function runAction<Result>(action: () => Promise<Result>) {
    let result: Result | undefined;
    await act(async () => void (result = await action()));
    await advanceTime();
    return result as Result;
  }

  let view = await startApp();

  return {
    ...device,
    runAction,
    getValue: () => view.result.current.value,
    write: <Result,>(action: (writes: ReturnType<typeof useWrites>) => Promise<Result>) =>
      runAction(() => action(view.result.current.writes)),
    signIn: () =>
      runAction(() =>
        sessionActions.signIn({ email: 'anna@example.com', password: TEST_PASSWORD }),
      ),
    signOut: () => runAction(() => sessionActions.signOut()),
    unmount: () => stopApp(view),
    async restart({ downtimeMs = 0 } = {}) {
      await stopApp(view, downtimeMs);
      view = await startApp();
    },
  };
}
