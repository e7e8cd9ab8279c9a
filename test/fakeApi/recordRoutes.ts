import {
  buildAppointment,
  buildClient,
  buildExtraHours,
  buildPayment,
  buildService,
  buildTimeOff,
} from '@/test/factories';
import {
  buildErrorResponse,
  type AddRoute,
  type FakeData,
  type FakeRequest,
  type FakeResponse,
} from '@/test/fakeApi/types';
import type { Appointment, AvailabilityRule } from '@/types/models';
import { compareByStart, intersectsRange } from '@/utils/appointmentFilter';
import { addMinutes, getElapsedMinutes } from '@/utils/dates';
import { pickChangedFields } from '@/utils/fieldChanges';
import { getFullName } from '@/utils/text';

type Body = FakeRequest['body'];

const NOT_FOUND = buildErrorResponse(404, 'not_found');
const REQUEST_OPTIONS = ['expected', 'allow_overlap', 'notify_client', 'defer_notice', 'scope'];

function omitOptions(body: Body): Body {
  return Object.fromEntries(Object.entries(body).filter(([key]) => !REQUEST_OPTIONS.includes(key)));
}

function hasEditConflict(record: object, body: Body): boolean {
  const unexpectedFields = pickChangedFields(record, body.expected ?? {});
  return Object.keys(pickChangedFields(record, omitOptions(body))).some(
    (name) => name in unexpectedFields,
  );
}

interface Collection<T> {
  getRecords: () => T[];
  build: (fields: Body) => T | undefined;
  /** Adjusts `record` before it is stored, or refuses it. */
  validate?: (record: T, previous: T | undefined, body: Body) => FakeResponse | undefined;
  /** Adds the fields that the server computes. */
  serialize?: (record: T) => T;
}

function addCollectionRoutes<T extends { id: string }>(
  addRoute: AddRoute,
  path: string,
  { getRecords, build, validate, serialize = (record) => record }: Collection<T>,
) {
  const findRecord = (id: unknown) => getRecords().find((record) => record.id === id);

  addRoute('GET', path, () => [200, getRecords().map(serialize)]);
  addRoute('GET', `${path}/:id`, ({ params }) => {
    const record = findRecord(params.id);
    return record ? [200, serialize(record)] : NOT_FOUND;
  });
  addRoute('POST', path, ({ body }) => {
    const replayedRecord = findRecord(body.id);
    if (replayedRecord) return [200, serialize(replayedRecord)];
    const record = build(omitOptions(body));
    if (!record) return NOT_FOUND;
    const refusal = validate?.(record, undefined, body);
    if (refusal) return refusal;
    getRecords().push(record);
    return [201, serialize(record)];
  });
  addRoute('PATCH', `${path}/:id`, ({ params, body }) => {
    const previous = findRecord(params.id);
    if (!previous) return NOT_FOUND;
    if (hasEditConflict(previous, body)) return buildErrorResponse(409, 'edit_conflict');
    const record = { ...previous, ...omitOptions(body) };
    return validate?.(record, previous, body) ?? [200, serialize(Object.assign(previous, record))];
  });
  addRoute('DELETE', `${path}/:id`, ({ params }) => {
    const index = getRecords().findIndex(({ id }) => id === params.id);
    if (index < 0) return NOT_FOUND;
    getRecords().splice(index, 1);
    return [204];
  });
}

function addAppointmentRoutes(addRoute: AddRoute, data: FakeData) {
  // A deleted client leaves `data.clients`, and their history stays readable.
  const initialClients = [...data.clients];
  const isKnownClient = (clientId: unknown) =>
    [...initialClients, ...data.clients].some(({ id }) => id === clientId);
  const isOccupying = ({ status }: Appointment) => status === 'booked' || status === 'completed';

  function serialize(appointment: Appointment): Appointment {
    const client = data.clients.find(({ id }) => id === appointment.client_id);
    const record = client ? { ...appointment, client_name: getFullName(client) } : appointment;
    const payments = data.payments.filter((payment) => payment.appointment_id === record.id);
    if (payments.length === 0) return record;
    const paidCents = payments
      .filter(({ status }) => status === 'approved')
      .reduce((sum, payment) => sum + payment.amount_cents, 0);
    const unpaidState = paidCents > 0 ? 'partly_paid' : 'unpaid';
    const paymentState = paidCents >= record.price_cents ? 'paid' : unpaidState;
    return { ...record, paid_cents: paidCents, payment_state: paymentState };
  }

  const listAppointments = (isIncluded: (appointment: Appointment) => boolean) =>
    data.appointments.filter(isIncluded).sort(compareByStart).map(serialize);

  addCollectionRoutes<Appointment>(addRoute, '/appointments', {
    getRecords: () => data.appointments,
    serialize,
    build: (fields) => {
      const client = data.clients.find(({ id }) => id === fields.client_id);
      const service = data.services.find(({ id }) => id === fields.service_id);
      return client && service && buildAppointment({ client, service, ...fields });
    },
    validate: (record, previous, body) => {
      if (previous && body.starts_at && !body.ends_at) {
        const durationMin = getElapsedMinutes(previous.starts_at, previous.ends_at);
        record.ends_at = addMinutes(record.starts_at, durationMin);
      }
      const range = { from: record.starts_at, to: record.ends_at };
      const keepsItsTime =
        previous &&
        isOccupying(previous) &&
        Object.keys(pickChangedFields(previous, { starts_at: range.from, ends_at: range.to }))
          .length === 0;
      if (body.allow_overlap || keepsItsTime || !isOccupying(record)) return undefined;
      const hasOverlap = data.appointments.some(
        (other) => other.id !== record.id && isOccupying(other) && intersectsRange(other, range),
      );
      return hasOverlap ? buildErrorResponse(409, 'overlap') : undefined;
    },
  });
  addRoute('GET', '/appointments', ({ params }) => {
    const history = listAppointments(({ client_id }) => client_id === params.client_id).reverse();
    const isKnown = history.length > 0 || isKnownClient(params.client_id);
    return isKnown ? [200, history] : NOT_FOUND;
  });
  addRoute('GET', '/agenda', ({ params: { from = '', to = '' } }) => [
    200,
    {
      appointments: listAppointments((appointment) => intersectsRange(appointment, { from, to })),
      time_off: data.timeOff.filter((timeOff) => intersectsRange(timeOff, { from, to })),
    },
  ]);
  addRoute('GET', '/activity', () => [200, listAppointments((record) => !!record.unseen_change)]);
  addRoute('POST', '/activity/seen', ({ body }) => {
    for (const appointment of data.appointments) {
      if ((body.appointment_ids as string[]).includes(appointment.id))
        appointment.unseen_change = null;
    }
    return [204];
  });
}

function buildPage(
  records: object[],
  { cursor = '0', limit = '50' }: FakeRequest['params'],
): FakeResponse {
  const endIndex = Number(cursor) + Number(limit);
  const nextCursor = endIndex < records.length ? String(endIndex) : null;
  return [200, { items: records.slice(Number(cursor), endIndex), next_cursor: nextCursor }];
}

export function addRecordRoutes(addRoute: AddRoute, data: FakeData) {
  addRoute('GET', '/practitioner', () =>
    data.practitioner ? [200, data.practitioner] : buildErrorResponse(404, 'onboarding_required'),
  );
  addRoute('PATCH', '/practitioner', ({ body }) => {
    if (!data.practitioner) return buildErrorResponse(404, 'onboarding_required');
    if (hasEditConflict(data.practitioner, body)) return buildErrorResponse(409, 'edit_conflict');
    return [200, Object.assign(data.practitioner, omitOptions(body))];
  });

  addRoute('GET', '/availability', () => [200, data.availability]);
  addRoute('PUT', '/availability', ({ body }) => {
    data.availability = body as unknown as AvailabilityRule[];
    return [200, data.availability];
  });

  addCollectionRoutes(addRoute, '/services', {
    getRecords: () => data.services,
    build: buildService,
  });
  addCollectionRoutes(addRoute, '/time-off', {
    getRecords: () => data.timeOff,
    build: buildTimeOff,
  });
  addCollectionRoutes(addRoute, '/extra-hours', {
    getRecords: () => data.extraHours,
    build: buildExtraHours,
  });

  addCollectionRoutes(addRoute, '/clients', {
    getRecords: () => data.clients,
    build: (fields) => buildClient({ last_name: '', ...fields }),
  });
  addRoute('GET', '/clients', ({ params }) => buildPage(data.clients, params));

  addAppointmentRoutes(addRoute, data);

  addCollectionRoutes(addRoute, '/payments', {
    getRecords: () => data.payments,
    build: (fields) => {
      const appointment = data.appointments.find(({ id }) => id === fields.appointment_id);
      const status = fields.method === 'card_present' ? 'pending' : 'approved';
      return appointment && buildPayment({ appointment, status, ...fields });
    },
  });
  addRoute('GET', '/payments', ({ params }) => {
    const payments = data.payments.filter((payment) =>
      (['appointment_id', 'client_id'] as const).every(
        (name) => !params[name] || payment[name] === params[name],
      ),
    );
    return buildPage(payments.reverse(), params);
  });
  addRoute('GET', '/series', () => [200, []]);
}
