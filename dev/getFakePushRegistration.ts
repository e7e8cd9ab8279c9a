import { randomUUID } from 'expo-crypto';

import type { PushRegistration } from '@/services/adapters/types';

const registration: PushRegistration = { token: `fake-push-${randomUUID()}`, platform: 'android' };

/** Neither the browser nor Expo Go on Android has a device push token. */
export async function getFakePushRegistration(): Promise<PushRegistration> {
  return registration;
}
