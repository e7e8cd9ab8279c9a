import { useSessionManager } from '@/hooks/session/useSessionManager';
import { useSyncStore } from '@/stores/sync';
import type { RejectedWrite, RetryMode } from '@/types/writes';

interface RejectedWrites {
  writes: readonly RejectedWrite[];
  retryWrite: (writeId: string, mode: RetryMode) => Promise<void>;
  discardWrite: (writeId: string) => Promise<void>;
}

/** The "Not saved" list, oldest first. */
export function useRejectedWrites(): RejectedWrites {
  const sessionManager = useSessionManager();
  return {
    writes: useSyncStore((state) => state.rejectedWrites),
    retryWrite: (writeId, mode) => sessionManager.getAccount().writeQueue.retry(writeId, mode),
    discardWrite: (writeId) => sessionManager.getAccount().writeQueue.discard(writeId),
  };
}
