import { getMockContext, renderRouter } from 'expo-router/testing-library';
import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { answerConfirmation } from '@/stores/confirmation';
import { hideToast } from '@/stores/toast';
import { advanceTime, createTestDevice, stopApp, type TestDeviceOptions } from '@/test/testDevice';

interface RenderAppOptions extends TestDeviceOptions {
  url: string;
  /** Extra or replacement routes, by path under `app/` without the extension. */
  routes?: Record<string, () => ReactElement | null>;
}

/** `renderRouter`'s own `overrides` option mistakes `+native-intent` for a route, and throws. */
function createRouteModules(overrides: NonNullable<RenderAppOptions['routes']>) {
  const appContext = getMockContext('app');
  const routeModules = { ...overrides };
  for (const key of appContext.keys()) {
    const path = key.replace(/^\.\/|\.tsx?$/g, '');
    if (path in overrides) continue;
    Object.defineProperty(routeModules, path, { enumerable: true, get: () => appContext(key) });
  }
  return routeModules;
}

/**
 * Renders the real routes against a fake server, on fake timers, and waits for the first data.
 * A route's module is loaded when the route is first shown.
 */
export async function renderApp({ url, routes = {}, ...options }: RenderAppOptions) {
  const device = await createTestDevice(options);

  function Wrapper({ children }: { children: ReactNode }) {
    return <AppProviders adapters={device.adapters}>{children}</AppProviders>;
  }

  async function startApp(initialUrl: string) {
    // These stores live in modules, which outlive a render.
    hideToast();
    answerConfirmation(false);
    const view = renderRouter(createRouteModules(routes), { initialUrl, wrapper: Wrapper });
    await advanceTime();
    return view;
  }

  let view = await startApp(url);

  return {
    ...device,
    getPathname: () => view.getPathname(),
    getSearchParams: () => view.getSearchParams(),
    /** Kills the app and starts it again `downtimeMs` later, with the same storage and server. */
    async restart({ url: nextUrl = url, downtimeMs = 0 } = {}) {
      await stopApp(view, downtimeMs);
      view = await startApp(nextUrl);
    },
  };
}

/** `renderApp` with an empty agenda tab, which would otherwise mount under every page. */
export function renderPage(url: string, options: Omit<RenderAppOptions, 'url'> = {}) {
  const routes = { '(app)/(tabs)/agenda': () => null, ...options.routes };
  return renderApp({ ...options, url, routes });
}
