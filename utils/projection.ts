import type { Records, Resource } from '@/types/resources';
import type { Effect, Write } from '@/types/writes';

// Memoized by patch and record, so that a patched record keeps its identity between projections.
const patchedRecords = new WeakMap<object, WeakMap<object, object>>();

function patchRecord<T extends object>(record: T, patch: Partial<T>): T {
  const resultsByRecord = patchedRecords.get(patch) ?? new WeakMap<object, object>();
  const result = resultsByRecord.get(record) ?? { ...record, ...patch };
  patchedRecords.set(patch, resultsByRecord.set(record, result));
  return result as T;
}

export function listEffects<R extends Resource>(
  writes: readonly Write[],
  resource: R,
): Effect<Records[R]>[] {
  return writes.flatMap(({ effects }): Effect<Records[R]>[] => effects[resource] ?? []);
}

/** `records` with `effects` applied in order. Untouched records keep their identity. */
export function projectRecords<T extends { id: string }>(
  records: T[],
  effects: readonly Effect<T>[],
): T[] {
  if (effects.length === 0) return records;
  const recordsById = new Map(records.map((record) => [record.id, record]));
  for (const { record, patch } of effects) {
    if (patch) recordsById.set(record.id, patchRecord(recordsById.get(record.id) ?? record, patch));
    else recordsById.delete(record.id);
  }
  return [...recordsById.values()];
}

/** Later records replace earlier ones with the same id, at the same index. */
export function mergeRecords<T extends { id: string }>(...lists: (readonly T[])[]): T[] {
  return [...new Map(lists.flat().map((record) => [record.id, record])).values()];
}
