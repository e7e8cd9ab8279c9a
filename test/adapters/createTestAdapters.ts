import type {
  Adapters,
  NotificationData,
  PermissionState,
  SecureStorageAdapter,
} from '@/services/adapters/types';

import { nodeCipher } from './nodeCipher';
import { TestDateTimePicker } from './TestDateTimePicker';

function createSecureStorage(): SecureStorageAdapter {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    deleteItem: async (key) => void items.delete(key),
  };
}

function createPermission() {
  let state: PermissionState = 'requestable';
  return {
    getPermission: jest.fn(async (): Promise<PermissionState> => state),
    requestPermission: jest.fn(async (): Promise<PermissionState> => {
      state = 'granted';
      return state;
    }),
  };
}

function createNotifications() {
  const listeners = new Set<(data: NotificationData) => void>();
  return {
    ...createPermission(),
    configureChannel: jest.fn(async () => {}),
    getPushRegistration: jest.fn(async () => ({ token: 'push-token', platform: 'ios' as const })),
    subscribeToTaps(listener: (data: NotificationData) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emitTap: (data: NotificationData) => listeners.forEach((listener) => listener(data)),
  };
}

/** In-memory adapters. Whatever would open a system dialog is a `jest.fn`. */
export function createTestAdapters(overrides: Partial<Adapters> = {}) {
  return {
    secureStorage: createSecureStorage(),
    cipher: nodeCipher,
    biometrics: { isAvailable: jest.fn(async () => true), authenticate: jest.fn(async () => true) },
    notifications: createNotifications(),
    location: createPermission(),
    DateTimePicker: TestDateTimePicker,
    print: { printHtml: jest.fn(async () => {}) },
    share: {
      shareText: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      sharePdf: jest.fn(async () => {}),
    },
    files: { pickFile: jest.fn(async () => ({ status: 'cancelled' as const })) },
    openSystemSettings: jest.fn(async () => {}),
    ...overrides,
  };
}
