import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { changeLanguage } from 'i18next';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import type { Adapters } from '@/services/adapters/types';
import { TOKENS_KEY } from '@/services/session/SessionManager';
import { hideToast } from '@/stores/toast';
import { createTestAdapters } from '@/test/adapters/createTestAdapters';
import { TEST_NOW } from '@/test/factories';
import { FakeApi } from '@/test/fakeApi/FakeApi';
import type { FakeData } from '@/test/fakeApi/types';

/** Enough for a chain of requests in which each waits for a render. */
const RENDER_PASS_COUNT = 5;

interface RenderAppOptions {
  url: string;
  data?: Partial<FakeData>;
  /** Runs before the first request, to add routes or failures. */
  configureServer?: (server: FakeApi) => void;
  adapters?: Partial<Adapters>;
  now?: string;
  isSignedIn?: boolean;
  /** Extra or replacement routes, by path under `app/` without the extension. */
  routes?: Record<string, () => ReactElement | null>;
}

/** Advances the fake timers by `durationMs`, and lets requests, storage and renders finish. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let index = 0; index < RENDER_PASS_COUNT; index += 1) {
    await act(() => jest.advanceTimersByTimeAsync(1));
  }
}

/** Renders the real routes against a fake server, on fake timers, and waits for the first data. */
export async function renderApp({
  url,
  data,
  configureServer,
  adapters: adapterOverrides,
  now = TEST_NOW,
  isSignedIn = true,
  routes = {},
}: RenderAppOptions) {
  jest.useFakeTimers({ now: new Date(now) });
  const server = new FakeApi(data);
  configureServer?.(server);
  const adapters = createTestAdapters(adapterOverrides);
  if (isSignedIn)
    await adapters.secureStorage.setItem(TOKENS_KEY, JSON.stringify(server.issueTokens()));

  const wrapper: ComponentType<{ children: ReactNode }> = ({ children }) => (
    <AppProviders adapters={adapters}>{children}</AppProviders>
  );

  async function startApp(initialUrl: string) {
    // This state lives in modules, which outlive a render.
    hideToast();
    await changeLanguage('en');
    const view = renderRouter({ appDir: 'app', overrides: routes }, { initialUrl, wrapper });
    await advanceTime();
    return view;
  }

  let view = await startApp(url);

  return {
    server,
    adapters,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    async setOffline(isOffline: boolean) {
      act(() => server.setOffline(isOffline));
      await advanceTime();
    },
    async emitEvent(...event: Parameters<FakeApi['emit']>) {
      server.emit(...event);
      await advanceTime();
    },
    /** Kills the app and starts it again `downtimeMs` later, with the same storage and server. */
    async restart({ url: nextUrl = url, downtimeMs = 0 } = {}) {
      view.unmount();
      await advanceTime();
      jest.setSystemTime(Date.now() + downtimeMs);
      view = await startApp(nextUrl);
    },
  };
}
