import type { PermissionAdapter, PermissionState } from '@/services/adapters/types';

import { showSystemDialog } from './systemDialog';

const PERMISSION_NAMES = ['location', 'notifications'] as const;

type PermissionName = (typeof PERMISSION_NAMES)[number];

function readPermission(name: PermissionName): PermissionState {
  const state = localStorage.getItem(`permission.${name}`);
  return state === 'granted' || state === 'blocked' ? state : 'requestable';
}

async function promptPermission(name: PermissionName): Promise<void> {
  const isAllowed = await showSystemDialog({
    title: `Allow Calendula to use ${name}?`,
    acceptLabel: 'Allow',
    declineLabel: 'Deny',
  });
  localStorage.setItem(`permission.${name}`, isAllowed ? 'granted' : 'blocked');
}

export function createBrowserPermission(name: PermissionName): PermissionAdapter {
  return {
    getPermission: async () => readPermission(name),
    async requestPermission() {
      if (readPermission(name) === 'requestable') {
        await promptPermission(name);
      }
      return readPermission(name);
    },
  };
}

/** Stands in for the phone's settings, where a blocked permission can be granted. */
export async function promptBlockedPermissions(): Promise<void> {
  for (const name of PERMISSION_NAMES) {
    if (readPermission(name) === 'blocked') {
      await promptPermission(name);
    }
  }
}
