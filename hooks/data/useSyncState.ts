import { useShallow } from 'zustand/react/shallow';

import { useSyncStore, type SyncState } from '@/stores/sync';
import type { Write } from '@/types/writes';
import { listEffects } from '@/utils/projection';

interface SyncSummary {
  isOffline: boolean;
  pendingCount: number;
  notSavedCount: number;
}

function selectIsOffline(state: SyncState): boolean {
  return !state.isServerReachable || state.isRetrying;
}

/** Online, a write is answered at once, and a mark for it would only flash. */
function useHasDelayedWrite(isMatch: (write: Write) => boolean): boolean {
  return useSyncStore((state) => selectIsOffline(state) && state.pendingWrites.some(isMatch));
}

/** True without a network, and also while the server is too slow or failing. */
export function useIsOffline(): boolean {
  return useSyncStore(selectIsOffline);
}

export function useSyncState(): SyncSummary {
  const isOffline = useIsOffline();
  const counts = useSyncStore(
    useShallow((state) => ({
      pendingCount: state.pendingWrites.length,
      notSavedCount: state.rejectedWrites.length,
    })),
  );
  return { isOffline, ...counts };
}

/** Whether a write to the record awaits the connection. The weekly hours' id is `availability`. */
export function useIsPending(recordId: string): boolean {
  return useHasDelayedWrite((write) => {
    if (write.action === 'replace') return recordId === write.resource;
    if (write.action === 'markSeen') return false;
    return listEffects([write], write.resource).some(({ record }) => record.id === recordId);
  });
}

/** Whether a move or a cancellation of the appointment, and so its email, awaits the connection. */
export function useIsClientNoticePending(appointmentId: string): boolean {
  return useHasDelayedWrite(
    (write) =>
      write.resource === 'appointments' &&
      write.action === 'update' &&
      ('starts_at' in write.fields || write.fields.status === 'cancelled') &&
      listEffects([write], 'appointments').some(({ record }) => record.id === appointmentId),
  );
}
