import {
  buildAppointment,
  buildClient,
  buildPayment,
  buildPractitioner,
  buildService,
  TEST_NOW,
} from '@/test/factories';
import { listEffects, projectRecords } from '@/utils/projection';
import { buildCreate, buildDelete, buildUpdate } from '@/utils/writeBuilders';

const client = buildClient();
const service = buildService({ duration_min: 45, price_cents: 5500 });
const appointment = buildAppointment({ client, notes: 'Stiff neck' });

function buildSnapshot(appointments = [appointment]) {
  return {
    now: new Date(TEST_NOW),
    deletedClientName: 'Deleted client',
    practitioner: buildPractitioner(),
    services: [service],
    clients: [client],
    appointments,
  };
}

function projectAppointments(appointments, write) {
  return projectRecords(appointments, listEffects([write], 'appointments'));
}

test('a new appointment shows its client, and the duration and price of its service', () => {
  const fields = {
    client_id: client.id,
    service_id: service.id,
    starts_at: '2027-01-14T09:00:00Z',
  };
  expect(buildCreate('appointments', 'id', fields, {}, buildSnapshot()).record).toMatchObject({
    client_name: 'Camille Roux',
    ends_at: '2027-01-14T09:45:00.000Z',
    price_cents: 5500,
  });
});

test('a new service on an appointment shows its duration and price', () => {
  const write = buildUpdate(
    'appointments',
    appointment,
    { service_id: service.id },
    {},
    buildSnapshot(),
  );
  expect(projectAppointments([appointment], write)).toMatchObject([
    { ends_at: '2027-01-12T13:45:00.000Z', price_cents: 5500 },
  ]);
});

test.each([
  { starts_at: '2027-01-12T12:30:00Z', ends_at: appointment.ends_at },
  { service_id: service.id, ends_at: appointment.ends_at, price_cents: appointment.price_cents },
])('unchanged fields that the server would derive are sent: %j', (fields) => {
  expect(buildUpdate('appointments', appointment, fields, {}, buildSnapshot()).fields).toEqual(
    fields,
  );
});

test('a payment outcome has no expected values', () => {
  const payment = buildPayment({ status: 'pending' });
  expect(
    buildUpdate('payments', payment, { status: 'approved' }, {}, buildSnapshot()).expected,
  ).toBeUndefined();
});

describe('this and following', () => {
  const series = ['2027-03-15T08:00:00Z', '2027-03-22T08:00:00Z', '2027-03-29T07:00:00Z'].map(
    (starts_at) => buildAppointment({ client, starts_at, series_id: 'series' }),
  );
  const updateSecond = (fields) =>
    projectAppointments(
      series,
      buildUpdate('appointments', series[1], fields, { scope: 'following' }, buildSnapshot(series)),
    );

  test('a move keeps the wall-clock time of later occurrences across DST', () => {
    expect(
      updateSecond({ starts_at: '2027-03-23T09:00:00Z' }).map(({ starts_at }) => starts_at),
    ).toEqual(['2027-03-15T08:00:00Z', '2027-03-23T09:00:00Z', '2027-03-30T08:00:00.000Z']);
  });

  test('a cancellation spares earlier occurrences', () => {
    expect(updateSecond({ status: 'cancelled' }).map(({ status }) => status)).toEqual([
      'booked',
      'cancelled',
      'cancelled',
    ]);
  });
});

test('renaming a client renames their appointments', () => {
  const write = buildUpdate('clients', client, { last_name: 'Petit' }, {}, buildSnapshot());
  expect(projectAppointments([appointment], write)[0].client_name).toBe('Camille Petit');
});

test('deleting a client anonymises their appointments and cancels the future ones', () => {
  const appointments = [
    buildAppointment({ client, starts_at: '2027-01-05T09:00:00Z', notes: 'Sore' }),
    appointment,
  ];
  const write = buildDelete('clients', client, buildSnapshot(appointments));
  expect(projectAppointments(appointments, write)).toMatchObject([
    { status: 'booked', client_name: 'Deleted client', notes: null },
    { status: 'cancelled', client_name: 'Deleted client', notes: null },
  ]);
});
