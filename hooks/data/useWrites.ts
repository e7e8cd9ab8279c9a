import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { getPracticeSnapshot } from '@/services/writes/practiceSnapshot';
import type { Appointment, AvailabilityRule } from '@/types/models';
import type {
  CreatableResource,
  CreateFields,
  DeletableResource,
  Records,
  Resource,
  UpdateFields,
  WriteOptions,
} from '@/types/resources';
import type { ResourceWrite, Write } from '@/types/writes';
import { buildCreate, buildDelete, buildMarkSeen, buildUpdate } from '@/utils/writeBuilders';

/** Each function resolves once its write is on disk, and rejects only if it could not be stored. */
interface Writes {
  /** Resolves to the record with its generated id. */
  createRecord: <R extends CreatableResource>(
    resource: R,
    fields: CreateFields[R],
    options?: WriteOptions,
  ) => Promise<Records[R]>;
  /**
   * Sends the `fields` that differ from `record`. Pass the record as the user saw it when the edit
   * began, so that a concurrent change is neither undone nor overwritten.
   */
  updateRecord: <R extends Resource>(
    resource: R,
    record: Records[R],
    fields: UpdateFields[R],
    options?: WriteOptions,
  ) => Promise<void>;
  deleteRecord: <R extends DeletableResource>(resource: R, record: Records[R]) => Promise<void>;
  replaceAvailability: (rules: AvailabilityRule[]) => Promise<void>;
  markSeen: (appointments: Appointment[]) => Promise<void>;
}

/** The write path of every edit, online or offline. */
export function useWrites(): Writes {
  const sessionManager = useSessionManager();

  return useMemo(() => {
    const getSnapshot = () => getPracticeSnapshot(sessionManager.queryClient);
    const enqueueWrite = async (write: Write | ResourceWrite<Resource> | null): Promise<void> => {
      // The builders pair each resource with its record, which a generic type cannot show.
      if (write) await sessionManager.getAccount().enqueueWrite(write as Write);
    };
    return {
      createRecord: async (resource, fields, options = {}) => {
        const write = buildCreate(resource, randomUUID(), fields, options, getSnapshot());
        await enqueueWrite(write);
        return write.record;
      },
      updateRecord: async (resource, record, fields, options = {}) =>
        enqueueWrite(buildUpdate(resource, record, fields, options, getSnapshot())),
      deleteRecord: async (resource, record) =>
        enqueueWrite(buildDelete(resource, record, getSnapshot())),
      replaceAvailability: (rules) =>
        enqueueWrite({ action: 'replace', resource: 'availability', rules, effects: {} }),
      markSeen: (appointments) => enqueueWrite(buildMarkSeen(appointments)),
    };
  }, [sessionManager]);
}
