import { create } from 'zustand';

import type { QueuedWrite, RejectedWrite } from '@/types/writes';

export interface SyncState {
  pendingWrites: readonly QueuedWrite[];
  rejectedWrites: readonly RejectedWrite[];
  /** True from a transient failure of the first pending write until the server answers it. */
  isRetrying: boolean;
  /** The number of stored writes that could not be read at sign-in. */
  unreadableWriteCount: number;
  isServerReachable: boolean;
}

export const useSyncStore = create<SyncState>(() => ({
  pendingWrites: [],
  rejectedWrites: [],
  isRetrying: false,
  unreadableWriteCount: 0,
  isServerReachable: true,
}));
