import 'intl-pluralrules';
import 'moment-timezone';
import './global.css';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { appRoutes } from '@/appRoutes';
import { FontLoader } from '@/components/shell/FontLoader';
import { PractitionerApp } from '@/components/shell/PractitionerApp';
import { deviceAdapters } from '@/services/adapters/deviceAdapters';
import { deleteSharedFiles } from '@/services/adapters/share';

function PhoneRoot(): ReactElement {
  return (
    <FontLoader>
      <PractitionerApp adapters={deviceAdapters} routes={appRoutes} />
    </FontLoader>
  );
}

deleteSharedFiles();
registerRootComponent(PhoneRoot);
