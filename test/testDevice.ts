import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import type { Adapters } from '@/services/adapters/types';
import { LAST_ACTIVITY_KEY } from '@/services/lock/lockMonitor';
import { TOKENS_KEY } from '@/services/session/SessionManager';
import { createTestAdapters } from '@/test/adapters/createTestAdapters';
import { TEST_NOW } from '@/test/factories';
import { FakeApi } from '@/test/fakeApi/FakeApi';
import type { FakeData } from '@/test/fakeApi/types';

/** Enough for a chain of requests in which each waits for a render. */
const RENDER_PASS_COUNT = 5;

export interface TestDeviceOptions {
  data?: Partial<FakeData>;
  /** Runs before the first request, to add routes or failures. */
  configureServer?: (server: FakeApi) => void;
  adapters?: Partial<Adapters>;
  now?: string;
  isSignedIn?: boolean;
}

/** Advances the fake timers by `durationMs`, and lets requests, storage and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let index = 0; index < RENDER_PASS_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Sends `appState` to every listener that is still subscribed. */
export async function setAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => type === 'change' && !results[index].value.remove.mock.lastCall)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
  await advanceTime();
}

export async function stopApp(view: { unmount: () => void }, downtimeMs = 0) {
  view.unmount();
  await advanceTime();
  jest.setSystemTime(Date.now() + downtimeMs);
}

/** What outlives a restart of the app: the fake clock, the server and the adapters. */
export async function createTestDevice(options: TestDeviceOptions) {
  const { now = TEST_NOW, isSignedIn = true } = options;
  jest.useFakeTimers({ now: new Date(now) });
  const server = new FakeApi(options.data);
  options.configureServer?.(server);
  const adapters = createTestAdapters(options.adapters);
  if (isSignedIn) {
    await adapters.secureStorage.setItem(TOKENS_KEY, JSON.stringify(server.issueTokens()));
    await adapters.secureStorage.setItem(LAST_ACTIVITY_KEY, String(Date.now()));
  }

  return {
    server,
    adapters,
    async setOffline(isOffline: boolean) {
      act(() => server.setOffline(isOffline));
      await advanceTime();
    },
    async emitEvent(...event: Parameters<FakeApi['emit']>) {
      server.emit(...event);
      await advanceTime();
    },
  };
}
