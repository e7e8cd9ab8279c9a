import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAgendaRange } from '@/hooks/data/useAgenda';
import {
  useAppointment,
  useClientAppointments,
  useUnseenAppointments,
} from '@/hooks/data/useAppointments';
import { useAvailability } from '@/hooks/data/useAvailability';
import { useClient, useClients } from '@/hooks/data/useClients';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServices } from '@/hooks/data/useServices';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { buildAppointment, buildClient } from '@/test/factories';
import { renderDataHook } from '@/test/renderDataHook';
import { advanceTime } from '@/test/testDevice';
import { addMinutes } from '@/utils/dates';

const client = buildClient({ notes: 'Migraines' });
const tuesday = buildAppointment({ client });
const thursday = buildAppointment({ client, starts_at: '2027-01-14T09:00:00Z' });
const lastYear = buildAppointment({ client, starts_at: '2026-02-03T09:00:00Z' });
const data = { clients: [client], appointments: [tuesday, thursday, lastYear] };

const useJanuary = () => useAgendaRange('2027-01-01', '2027-01-31').data;

describe('offline reads', () => {
  test('a cold start has the clients, services, hours and 3 months back to 6 ahead', async () => {
    const app = await renderDataHook(
      () => ({
        notes: useClient(client.id).data?.notes,
        services: useServices().data,
        hours: useAvailability().data,
        agenda: useAgendaRange('2026-10-01', '2027-07-31').data,
      }),
      { data },
    );
    await app.setOffline(true);
    await app.restart();
    expect(app.getValue()).toEqual({
      notes: 'Migraines',
      services: app.server.data.services,
      hours: app.server.data.availability,
      agenda: [tuesday, thursday],
    });
  });

  test('a month that was never loaded gives an error, then loads after reconnecting', async () => {
    let date = '2027-01-12';
    const app = await renderDataHook(() => useAgendaRange(date, date), { data });
    await app.setOffline(true);
    date = '2026-02-03';
    await app.restart();
    expect(app.getValue()).toMatchObject({ data: undefined, error: { code: 'network_error' } });

    await app.setOffline(false);
    expect(app.getValue()).toMatchObject({ data: [lastYear], error: null });
  });

  test('a history that cannot be fetched comes from the cached months', async () => {
    const app = await renderDataHook(() => useClientAppointments(client.id), {
      data,
      configureServer: (server) => server.fail('GET', '/appointments', 503, 'service_unavailable'),
    });
    expect(app.getValue()).toMatchObject({ data: [thursday, tuesday], isPartial: true });
  });

  test('an appointment outside the cached months is fetched', async () => {
    const app = await renderDataHook(() => useAppointment(lastYear.id).data, { data });
    expect(app.getValue()).toEqual(lastYear);
  });

  test('a month whose prefetch failed is fetched again', async () => {
    let removeFailure;
    let date = '2027-01-12';
    const app = await renderDataHook(() => useAgendaRange(date, date).data, {
      data,
      configureServer: (server) => {
        removeFailure = server.fail('GET', '/agenda', 503, 'service_unavailable');
      },
    });
    removeFailure();
    await advanceTime(10_000);

    await app.setOffline(true);
    date = '2027-05-12';
    await app.restart();
    expect(app.getValue()).toEqual([]);
  });

  test('a failing server counts as offline until /health answers again', async () => {
    const app = await renderDataHook(() => ({ isOffline: useIsOffline(), clients: useClients() }));
    const removeFailure = app.server.fail('GET', '/.*', 503, 'service_unavailable');
    await app.runAction(app.getValue().clients.refetch);
    expect(app.getValue()).toMatchObject({ isOffline: true, clients: { data: [], error: null } });

    removeFailure();
    await advanceTime(3000);
    expect(app.getValue().isOffline).toBe(false);
  });
});

describe('projection', () => {
  test('an edit changes the identity of its own day only, from pending to answered', async () => {
    const thursdays = new Set();
    const app = await renderDataHook(
      () => thursdays.add(useAgendaRange('2027-01-14', '2027-01-14').data),
      { data },
    );
    thursdays.clear();
    await app.write((writes) => writes.updateRecord('appointments', tuesday, { notes: 'Better' }));
    expect(thursdays.size).toBe(1);
  });

  test('an edit never shows its previous value again while it syncs', async () => {
    const shownNotes = [];
    const app = await renderDataHook(() => shownNotes.push(useClient(client.id).data?.notes), {
      data,
    });
    await app.setOffline(true);
    await app.write((writes) => writes.updateRecord('clients', client, { notes: 'Better' }));
    shownNotes.length = 0;
    await app.setOffline(false);
    expect(new Set(shownNotes)).toEqual(new Set(['Better']));
  });

  test.each([
    ['pending', true],
    ['answered', false],
  ])('a %s move to another month leaves one and enters the other', async (_state, isOffline) => {
    const app = await renderDataHook(
      () => [useJanuary(), useAgendaRange('2027-02-01', '2027-02-28').data],
      {
        data,
      },
    );
    await app.setOffline(isOffline);
    await app.write((writes) =>
      writes.updateRecord('appointments', tuesday, { starts_at: '2027-02-02T09:00:00Z' }),
    );
    const [january, february] = app.getValue();
    expect(january).toEqual([thursday]);
    expect(february).toMatchObject([{ id: tuesday.id, ends_at: '2027-02-02T10:00:00.000Z' }]);
  });

  test('a fetch that began before an answered write does not undo it', async () => {
    const app = await renderDataHook(useClients, { data });
    app.server.on('GET', '/clients', async (_request, next) => {
      const response = JSON.parse(JSON.stringify(await next()));
      return new Promise((resolve) => setTimeout(() => resolve(response), 500));
    });
    void app.getValue().refetch();
    await advanceTime();
    await app.write((writes) => writes.updateRecord('clients', client, { notes: 'Better' }));
    await advanceTime(500);
    expect(app.getValue().data[0].notes).toBe('Better');
  });

  test('a pending timezone change keeps the cached agenda readable', async () => {
    const app = await renderDataHook(() => ({ me: usePractitioner(), january: useJanuary() }), {
      data,
    });
    await app.setOffline(true);
    await app.write((writes) =>
      writes.updateRecord('practitioner', app.getValue().me, { timezone: 'America/New_York' }),
    );
    expect(app.getValue()).toMatchObject({
      me: { timezone: 'America/New_York' },
      january: [tuesday, thursday],
    });
  });

  test('a saved timezone change keeps the agenda readable without refetching it', async () => {
    const app = await renderDataHook(() => ({ me: usePractitioner(), january: useJanuary() }), {
      data,
    });
    app.server.fail('GET', '/agenda', 503, 'service_unavailable');
    await app.write((writes) =>
      writes.updateRecord('practitioner', app.getValue().me, { timezone: 'America/New_York' }),
    );
    expect(app.server.data.practitioner.timezone).toBe('America/New_York');
    expect(app.getValue().january).toEqual([tuesday, thursday]);
  });

  test('marking activity as seen offline empties the list at once', async () => {
    const booking = buildAppointment({ client, unseen_change: 'booked' });
    const app = await renderDataHook(() => useUnseenAppointments().data, {
      data: { appointments: [booking] },
    });
    await app.setOffline(true);
    await app.write((writes) => writes.markSeen(app.getValue()));
    expect(app.getValue()).toEqual([]);

    await app.setOffline(false);
    expect(app.server.data.appointments[0].unseen_change).toBeNull();
    expect(app.server.getRequests('POST', '/activity/seen')).toMatchObject([
      { body: { seen_until: booking.updated_at } },
    ]);
  });
});

describe('with 2,000 clients and a full nine-month agenda', () => {
  const clients = Array.from({ length: 2000 }, (_, index) =>
    buildClient({ last_name: `Surname${index}`, notes: 'Confidential history. '.repeat(30) }),
  );
  const appointments = Array.from({ length: 300 * 12 }, (_, index) =>
    buildAppointment({
      client: clients[index % clients.length],
      starts_at: addMinutes('2026-10-01T06:00:00Z', index * 120),
      notes: 'Confidential session. '.repeat(10),
    }),
  );
  const renderLargePractice = () =>
    renderDataHook(() => useClients().data, { data: { clients, appointments } });

  test('no stored value exceeds 1 MB or holds a name or a note in clear text', async () => {
    const app = await renderLargePractice();
    await app.setOffline(true);
    await app.write((writes) =>
      writes.updateRecord('clients', clients[0], { notes: 'Confidential edit' }),
    );

    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const sizes = entries.map(([, value]) => Buffer.byteLength(value));
    expect(sizes.reduce((sum, size) => sum + size)).toBeGreaterThan(4_000_000);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(1_000_000);
    expect(entries.flat().filter((text) => /Surname|Confidential|Camille/.test(text))).toEqual([]);

    await app.restart();
    expect(app.getValue()).toHaveLength(2000);
  });

  test('the clients load once and the agenda by month', async () => {
    const app = await renderLargePractice();
    expect(app.server.getRequests('GET', '/clients')).toHaveLength(4);
    expect(app.server.getRequests('GET', '/agenda')).toHaveLength(11);
  });

  test('an edit of one appointment stores only its month again, and reloads no list', async () => {
    const app = await renderLargePractice();
    app.server.requests.length = 0;
    jest.mocked(AsyncStorage.setItem).mockClear();
    await app.write((writes) =>
      writes.updateRecord('appointments', appointments[50], { notes: 'Better' }),
    );

    const storedKeys = jest.mocked(AsyncStorage.setItem).mock.calls.map(([key]) => key);
    expect(storedKeys.filter((key) => key.includes('/cache/'))).toHaveLength(1);
    expect(app.server.requests.map(({ method }) => method)).toEqual(['PATCH']);
  });
});
