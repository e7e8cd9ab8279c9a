import { deviceCipher } from '@/services/adapters/cipher';
import type { Adapters } from '@/services/adapters/types';

import { getFakePushRegistration } from '../getFakePushRegistration';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserFiles, downloadFile } from './browserFiles';
import { createBrowserPermission, promptBlockedPermissions } from './browserPermissions';
import { showSystemDialog } from './systemDialog';

async function showDocument(title: string, html: string): Promise<void> {
  await showSystemDialog({ title, html, acceptLabel: 'Close' });
}

export const browserAdapters: Adapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(`secure.${key}`),
    setItem: async (key, value) => localStorage.setItem(`secure.${key}`, value),
    deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
  },
  cipher: deviceCipher,
  biometrics: {
    isAvailable: async () => true,
    authenticate: (title) =>
      showSystemDialog({ title, acceptLabel: 'Matching face', declineLabel: 'Other face' }),
  },
  notifications: {
    ...createBrowserPermission('notifications'),
    configureChannel: async () => {},
    getPushRegistration: getFakePushRegistration,
    subscribeToTaps: () => () => {},
  },
  location: createBrowserPermission('location'),
  DateTimePicker: BrowserDateTimePicker,
  print: { printHtml: (html) => showDocument('Print', html) },
  share: {
    async shareText(message) {
      await showSystemDialog({ title: 'Share', message, acceptLabel: 'Close' });
    },
    shareFile: downloadFile,
    sharePdf: ({ name, html }) => showDocument(name, html),
  },
  files: browserFiles,
  openSystemSettings: promptBlockedPermissions,
};
