import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useAgendaRange } from '@/hooks/data/useAgenda';
import { useAppointment } from '@/hooks/data/useAppointments';
import { useBookingEvents } from '@/hooks/data/useBookingEvents';
import { useClient, useClients } from '@/hooks/data/useClients';
import { buildAppointment, buildClient } from '@/test/factories';
import { renderDataHook } from '@/test/renderDataHook';
import { advanceTime } from '@/test/testDevice';

const client = buildClient({ notes: 'Migraines' });
const tuesday = buildAppointment({ client });
const thursday = buildAppointment({ client, starts_at: '2027-01-14T09:00:00Z' });
const lastYear = buildAppointment({ client, starts_at: '2026-02-03T09:00:00Z' });
const data = { clients: [client], appointments: [tuesday, thursday, lastYear] };

const listIds = (records) => records.map(({ id }) => id);
const useJanuary = () => useAgendaRange('2027-01-01', '2027-01-31').data;

test('a booking adds its appointment and client, with one request each', async () => {
  const listener = jest.fn();
  const app = await renderDataHook(() => {
    useBookingEvents(listener);
    return { january: useJanuary(), clients: useClients().data };
  });
  app.server.data.clients.push(client);
  app.server.data.appointments.push(tuesday);
  app.server.requests.length = 0;
  await app.emitEvent('booking.created', 'appointments', tuesday.id);

  expect(app.getValue()).toEqual({ january: [tuesday], clients: [client] });
  expect(listener.mock.calls).toEqual([[{ type: 'booking.created', appointment: tuesday }]]);
  expect(app.server.requests.map(({ url }) => url)).toEqual([
    `/appointments/${tuesday.id}`,
    `/clients/${client.id}`,
  ]);
});

test('a client renamed elsewhere is renamed in the agenda, with one request', async () => {
  const app = await renderDataHook(useJanuary, { data });
  app.server.data.clients[0].last_name = 'Petit';
  app.server.requests.length = 0;
  await app.emitEvent('data.changed', 'clients', client.id);
  expect(app.getValue()[0].client_name).toBe('Camille Petit');
  expect(app.server.requests).toHaveLength(1);
});

test('a client deleted elsewhere leaves the list', async () => {
  const app = await renderDataHook(() => useClient(client.id), { data });
  app.server.data.clients.length = 0;
  await app.emitEvent('data.changed', 'clients', client.id);
  expect(app.getValue()).toMatchObject({ data: undefined, error: { code: 'not_found' } });
});

test('an appointment deleted elsewhere leaves the agenda, and no list reloads', async () => {
  const app = await renderDataHook(useJanuary, { data });
  app.server.data.appointments.shift();
  app.server.requests.length = 0;
  await app.emitEvent('data.changed', 'appointments', tuesday.id);
  expect(app.getValue()).toEqual([thursday]);
  expect(app.server.requests.map(({ url }) => url)).toEqual([
    `/appointments/${tuesday.id}`,
    `/clients/${client.id}`,
  ]);
});

test.each([
  ['a cached month', tuesday],
  ['its own request', lastYear],
])('an open appointment from %s is not found once deleted elsewhere', async (_source, { id }) => {
  const app = await renderDataHook(() => useAppointment(id), { data });
  app.server.data.appointments.length = 0;
  await app.emitEvent('data.changed', 'appointments', id);
  expect(app.getValue()).toMatchObject({ data: undefined, error: { code: 'not_found' } });
});

test('the expiry of the stream refetches nothing', async () => {
  const app = await renderDataHook(useJanuary, { data });
  app.server.requests.length = 0;
  app.server.announceStreamExpiry();
  await advanceTime(60_000);
  expect(app.server.requests.map(({ url }) => url)).toEqual(['/auth/refresh']);
});

test('a series created elsewhere adds its occurrences', async () => {
  const app = await renderDataHook(useJanuary, { data: { clients: [client] } });
  app.server.on('GET', '/series/:id', () => [
    200,
    { client_id: client.id, appointments: [tuesday, thursday] },
  ]);
  await app.emitEvent('data.changed', 'series', 'series-id');
  expect(app.getValue()).toEqual([tuesday, thursday]);
});

test('what changed while the stream was down is fetched when it reconnects', async () => {
  const app = await renderDataHook(useJanuary);
  app.server.closeStreams();
  app.server.data.appointments.push(tuesday);
  await advanceTime(1000);
  expect(listIds(app.getValue())).toEqual([tuesday.id]);
});

test('what changed in the background is fetched on return to the foreground', async () => {
  const app = await renderDataHook(useJanuary);
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall;
  act(() => listener('background'));
  app.server.data.appointments.push(tuesday);
  act(() => listener('active'));
  await advanceTime();
  expect(listIds(app.getValue())).toEqual([tuesday.id]);
});
