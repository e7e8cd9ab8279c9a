import type { Appointment } from '@/types/models';
import type {
  CreatableResource,
  CreateFields,
  DeletableResource,
  Records,
  Resource,
  UpdateFields,
  WriteOptions,
} from '@/types/resources';
import type { Effect, Effects, PracticeSnapshot, ResourceWrite, Write } from '@/types/writes';
import {
  completeAppointmentPatch,
  listClientDeletionEffects,
  listClientNameEffects,
  listSeriesEffects,
} from '@/utils/appointmentEffects';
import { omitUndefinedFields, pickChangedFields, pickFields } from '@/utils/fieldChanges';
import { provisionalRecordBuilders } from '@/utils/provisionalRecords';

type UpdateEffectBuilders = {
  [R in Resource]?: (
    record: Records[R],
    changes: Partial<Records[R]>,
    options: WriteOptions,
    snapshot: PracticeSnapshot,
  ) => Effects;
};

/** The resources whose update shows as more than its changed fields. */
const updateEffectBuilders: UpdateEffectBuilders = {
  appointments: (record, changes, options, snapshot) => {
    const patch = completeAppointmentPatch(record, changes, snapshot);
    const seriesEffects = listSeriesEffects(record, patch, options, snapshot);
    return { appointments: [{ record, patch }, ...seriesEffects] };
  },
  clients: (record, patch, _options, snapshot) => {
    const isRenamed = 'first_name' in patch || 'last_name' in patch;
    return {
      clients: [{ record, patch }],
      appointments: isRenamed ? listClientNameEffects({ ...record, ...patch }, snapshot) : [],
    };
  },
};

/** The unchanged appointment fields to send anyway, since the server would otherwise derive them. */
function pickPinnedFields(fields: object, changedFields: object): Record<string, unknown> {
  const definedFields = omitUndefinedFields(fields);
  if ('service_id' in changedFields) return pickFields(definedFields, ['ends_at', 'price_cents']);
  return 'starts_at' in changedFields ? pickFields(definedFields, ['ends_at']) : {};
}

function buildOwnEffects<R extends Resource>(resource: R, effect: Effect<Records[R]>): Effects {
  return { [resource]: [effect] };
}

export function buildCreate<R extends CreatableResource>(
  resource: R,
  id: string,
  createFields: CreateFields[R],
  options: WriteOptions,
  snapshot: PracticeSnapshot,
): ResourceWrite<R> {
  const fields = omitUndefinedFields(createFields);
  const record = provisionalRecordBuilders[resource]({ ...fields, id }, snapshot, options);
  const effects = buildOwnEffects(resource, { record, patch: {} });
  return { action: 'create', resource, record, fields, options, effects };
}

/** Null when no field differs from `record`. */
export function buildUpdate<R extends Resource>(
  resource: R,
  record: Records[R],
  updateFields: UpdateFields[R],
  options: WriteOptions,
  snapshot: PracticeSnapshot,
): ResourceWrite<R> | null {
  const changedFields = pickChangedFields(record, updateFields);
  if (Object.keys(changedFields).length === 0) return null;
  const pinnedFields =
    resource === 'appointments' ? pickPinnedFields(updateFields, changedFields) : {};
  const fields = { ...changedFields, ...pinnedFields };
  const patch = fields as Partial<Records[R]>;
  return {
    action: 'update',
    resource,
    record: { ...record, ...patch },
    fields,
    // A payment is guarded by its status transitions, which let a late approval follow a timeout.
    expected: resource === 'payments' ? undefined : pickFields(record, Object.keys(fields)),
    options,
    effects:
      updateEffectBuilders[resource]?.(record, patch, options, snapshot) ??
      buildOwnEffects(resource, { record, patch }),
  };
}

export function buildDelete<R extends DeletableResource>(
  resource: R,
  record: Records[R],
  snapshot: PracticeSnapshot,
): ResourceWrite<R> {
  const effects = buildOwnEffects(resource, { record, patch: null });
  if (resource === 'clients') effects.appointments = listClientDeletionEffects(record.id, snapshot);
  return { action: 'delete', resource, record, fields: {}, options: {}, effects };
}

/** Null when every appointment has been seen. */
export function buildMarkSeen(appointments: Appointment[]): Write | null {
  const unseenRecords = appointments.filter((appointment) => appointment.unseen_change !== null);
  if (unseenRecords.length === 0) return null;
  return {
    action: 'markSeen',
    resource: 'activity',
    appointmentIds: unseenRecords.map(({ id }) => id),
    seenUntil: unseenRecords
      .map((record) => record.updated_at)
      .reduce((latest, instant) => (Date.parse(instant) > Date.parse(latest) ? instant : latest)),
    effects: {
      appointments: unseenRecords.map((record) => ({ record, patch: { unseen_change: null } })),
    },
  };
}
