import type { Write } from '@/types/writes';

/** Whether the server can accept `write` only after `earlierWrite`. */
export function dependsOnWrite(write: Write, earlierWrite: Write): boolean {
  if (!('record' in write) || !('record' in earlierWrite)) return false;
  const earlierId = earlierWrite.record.id;
  const isSameRecord = write.record.id === earlierId;

  if (earlierWrite.action === 'create') {
    return isSameRecord || [write.fields.client_id, write.fields.service_id].includes(earlierId);
  }
  // The `expected` value of a field that both change is the earlier write's result.
  return (
    isSameRecord && Object.keys(write.expected ?? {}).some((key) => key in earlierWrite.fields)
  );
}

/** The `laterWrites` that depend on `write`, directly or through each other. */
export function findDependentWrites<T extends Write>(write: Write, laterWrites: readonly T[]): T[] {
  const dependents: T[] = [];
  for (const laterWrite of laterWrites) {
    if ([write, ...dependents].some((earlierWrite) => dependsOnWrite(laterWrite, earlierWrite))) {
      dependents.push(laterWrite);
    }
  }
  return dependents;
}
