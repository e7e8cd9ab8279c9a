import '@expo/metro-runtime';
import 'intl-pluralrules';
import 'moment-timezone';
import '../global.css';

import { registerRootComponent } from 'expo';
import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { FontLoader } from '@/components/shell/FontLoader';

import { installRandomUuid } from './browser/installRandomUuid';

const PUBLIC_PATH_PATTERN = /^\/(book|booking|reset-password)\//;

// Each root is imported on demand, so that only its own modules are initialised.
async function loadRoot(): Promise<ComponentType> {
  if (Platform.OS !== 'web') {
    return (await import('./DeviceRoot')).DeviceRoot;
  }
  installRandomUuid();
  if (PUBLIC_PATH_PATTERN.test(window.location.pathname)) {
    return (await import('@/site/SiteRoot')).SiteRoot;
  }
  return (await import('./PreviewRoot')).PreviewRoot;
}

const Root = lazy(async () => ({ default: await loadRoot() }));

function DevelopmentRoot(): ReactElement {
  return (
    <FontLoader>
      <Suspense>
        <Root />
      </Suspense>
    </FontLoader>
  );
}

registerRootComponent(DevelopmentRoot);
