import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useSyncStore } from '@/stores/sync';
import type { Records, Resource } from '@/types/resources';
import type { Effect } from '@/types/writes';
import { listEffects, projectRecords } from '@/utils/projection';

/** Keeps its identity while the pending writes to `resource` stay the same. */
export function usePendingEffects<R extends Resource>(resource: R): Effect<Records[R]>[] {
  return useSyncStore(useShallow((state) => listEffects(state.pendingWrites, resource)));
}

/** `records` with every pending write to `resource` applied, including those to other records. */
export function useProjectedRecords<R extends Resource>(
  resource: R,
  records: Records[R][] | undefined,
): Records[R][] | undefined {
  const effects = usePendingEffects(resource);
  return useMemo(() => records && projectRecords(records, effects), [records, effects]);
}

/** As `useProjectedRecords`, for a list that is only part of `resource`: it gains no record. */
export function usePatchedRecords<R extends Resource>(
  resource: R,
  records: Records[R][] | undefined,
): Records[R][] | undefined {
  const effects = usePendingEffects(resource);
  return useMemo(() => {
    if (!records) return undefined;
    const ownEffects = effects.filter(({ record }) => records.some(({ id }) => id === record.id));
    return projectRecords(records, ownEffects);
  }, [records, effects]);
}
