import { create } from 'zustand';

import type { PermissionState } from '@/services/adapters/types';

interface PushState {
  /** Null until read, which happens only when the server can send push notifications. */
  permission: PermissionState | null;
  hasRegistrationFailed: boolean;
}

export const usePushStore = create<PushState>(() => ({
  permission: null,
  hasRegistrationFailed: false,
}));
