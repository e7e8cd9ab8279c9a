import type { ReactElement } from 'react';

import { deviceAdapters } from '@/services/adapters/deviceAdapters';
import { deleteSharedFiles } from '@/services/adapters/share';
import type { Adapters } from '@/services/adapters/types';

import { DevelopmentApp } from './DevelopmentApp';
import { getFakePushRegistration } from './getFakePushRegistration';

const adapters: Adapters = {
  ...deviceAdapters,
  notifications: { ...deviceAdapters.notifications, getPushRegistration: getFakePushRegistration },
};

deleteSharedFiles();

export function DeviceRoot(): ReactElement {
  return <DevelopmentApp adapters={adapters} />;
}
