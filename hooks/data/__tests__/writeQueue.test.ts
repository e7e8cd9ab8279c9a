import AsyncStorage from '@react-native-async-storage/async-storage';

import { useAgendaRange } from '@/hooks/data/useAgenda';
import { useClients } from '@/hooks/data/useClients';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useSyncState } from '@/hooks/data/useSyncState';
import { useRejectedWrites } from '@/hooks/sync/useRejectedWrites';
import { buildAppointment, buildClient, buildPayment, DEFAULT_SERVICE_ID } from '@/test/factories';
import { createNetworkError } from '@/test/fakeApi/FakeApi';
import { renderDataHook } from '@/test/renderDataHook';
import { advanceTime } from '@/test/testDevice';

const WEEK_MS = 7 * 24 * 3_600_000;
const client = buildClient({ notes: 'First' });
const appointment = buildAppointment({ client });

async function renderPractice(data = {}) {
  const app = await renderDataHook(
    () => ({
      clients: useClients().data,
      appointments: useAgendaRange('2027-01-01', '2027-01-31').data,
      sync: useSyncState(),
      rejected: useRejectedWrites(),
      cache: useServerCache(),
    }),
    { data: { clients: [client], appointments: [appointment], ...data } },
  );
  return {
    ...app,
    editNotes: (notes) =>
      app.write((writes) => writes.updateRecord('clients', app.getValue().clients[0], { notes })),
    getSentWrites: () => app.server.requests.filter(({ method }) => method !== 'GET'),
    retryFirst: (mode) => {
      const { writes, retryWrite } = app.getValue().rejected;
      return app.runAction(() => retryWrite(writes[0].id, mode));
    },
  };
}

function createClientWithAppointment(app) {
  return app.write(async ({ createRecord }) => {
    const { id } = await createRecord('clients', { first_name: 'Idris' });
    const fields = {
      client_id: id,
      service_id: DEFAULT_SERVICE_ID,
      starts_at: '2027-01-14T09:00:00Z',
    };
    await createRecord('appointments', fields);
  });
}

describe('requests', () => {
  test('an update sends only the changed fields, with their previous values', async () => {
    const app = await renderPractice();
    await app.write((writes) =>
      writes.updateRecord('clients', client, { first_name: client.first_name, notes: 'Second' }),
    );
    expect(app.getSentWrites().map(({ body }) => body)).toEqual([
      { notes: 'Second', expected: { notes: 'First' } },
    ]);
  });

  test('an update that only respells an instant sends nothing', async () => {
    const app = await renderPractice();
    await app.write((writes) =>
      writes.updateRecord('appointments', appointment, { starts_at: '2027-01-12T14:00:00+01:00' }),
    );
    expect(app.getSentWrites()).toEqual([]);
  });

  test('a deletion that gets 404 is done', async () => {
    const app = await renderPractice();
    app.server.data.clients.length = 0;
    await app.write((writes) => writes.deleteRecord('clients', client));
    expect(app.getValue().sync).toMatchObject({ pendingCount: 0, notSavedCount: 0 });
    expect(app.getValue().clients).toEqual([]);
  });

  test('a payment outcome refreshes the paid amount of its appointment', async () => {
    const payment = buildPayment({ appointment, status: 'pending' });
    const app = await renderPractice({ payments: [payment] });
    await app.write((writes) => writes.updateRecord('payments', payment, { status: 'approved' }));
    expect(app.getValue().appointments[0].payment_state).toBe('paid');
  });

  test('a write that cannot be stored is refused, and neither shown nor sent', async () => {
    const app = await renderPractice();
    jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error('Disk full'));
    await expect(app.editNotes('Second')).rejects.toThrow('Disk full');
    expect(app.getValue().clients[0].notes).toBe('First');
    expect(app.getSentWrites()).toEqual([]);
  });

  test('flushWrites rejects while a write cannot be sent', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes('Second');
    await expect(app.runAction(app.getValue().cache.flushWrites)).rejects.toMatchObject({
      code: 'network_error',
    });
  });
});

describe('replay', () => {
  test('a client and their appointment created offline survive a restart and sync in order', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await createClientWithAppointment(app);
    await app.restart();
    expect(app.getValue().appointments[1]).toMatchObject({ client_name: 'Idris' });
    expect(app.getValue().sync).toMatchObject({ isOffline: true, pendingCount: 2 });

    await app.setOffline(false);
    expect(app.getSentWrites().map(({ url }) => url)).toEqual(['/clients', '/appointments']);
    expect(app.server.data.appointments[1].client_id).toBe(app.server.data.clients[1].id);
    expect(app.getValue().sync).toMatchObject({ isOffline: false, pendingCount: 0 });
  });

  test('a write whose request is cut by a kill is applied once', async () => {
    const app = await renderPractice();
    const removeRoute = app.server.on('POST', '/clients', async (_request, next) => {
      await next();
      return new Promise(() => {});
    });
    await app.write((writes) => writes.createRecord('clients', { first_name: 'Idris' }));
    removeRoute();
    await app.restart();

    expect(app.server.getRequests('POST', '/clients')).toHaveLength(2);
    expect(app.server.data.clients.map(({ first_name }) => first_name)).toEqual([
      'Camille',
      'Idris',
    ]);
    expect(app.getValue().sync.pendingCount).toBe(0);
  });

  test('two offline edits of one note both succeed', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes('Second');
    await app.editNotes('Third');
    await app.setOffline(false);
    expect(app.server.data.clients[0].notes).toBe('Third');
    expect(app.getValue().sync).toMatchObject({ pendingCount: 0, notSavedCount: 0 });
  });

  test('a queue that is a week old is still sent', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes('Second');
    await app.restart({ downtimeMs: WEEK_MS });
    await app.setOffline(false);
    expect(app.server.data.clients[0].notes).toBe('Second');
  });

  test('a corrupt cache drops no write', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes('Second');
    const cacheKeys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/cache/'));
    expect(cacheKeys).not.toEqual([]);
    await AsyncStorage.multiSet(cacheKeys.map((key) => [key, 'corrupt']));
    await app.restart();
    await app.setOffline(false);
    expect(app.server.data.clients[0].notes).toBe('Second');
    expect(app.getValue().clients[0].notes).toBe('Second');
  });

  test('an answered write is readable after an offline restart', async () => {
    const app = await renderPractice();
    await app.editNotes('Second');
    await app.setOffline(true);
    await app.restart();
    expect(app.getValue().clients[0].notes).toBe('Second');
  });

  test.each([
    [429, 'rate_limited'],
    [503, 'service_unavailable'],
  ])('a %i is retried with backoff, and counts as offline meanwhile', async (status, code) => {
    const app = await renderPractice();
    const removeFailure = app.server.fail('PATCH', '/clients/:id', status, code);
    await app.editNotes('Second');
    await advanceTime(1000 + 2000 + 4000 + 8000 + 16_000);
    expect(app.getSentWrites()).toHaveLength(6);
    expect(app.getValue().sync).toEqual({ isOffline: true, pendingCount: 1, notSavedCount: 0 });

    removeFailure();
    await advanceTime(30_000);
    expect(app.getValue().sync).toEqual({ isOffline: false, pendingCount: 0, notSavedCount: 0 });
  });

  test('an update whose response is lost is not a conflict when it is sent again', async () => {
    const app = await renderPractice();
    const removeRoute = app.server.on('PATCH', '/clients/:id', async (_request, next) => {
      await next();
      removeRoute();
      throw createNetworkError();
    });
    await app.editNotes('Second');
    await advanceTime(1000);
    expect(app.getValue().sync).toMatchObject({ pendingCount: 0, notSavedCount: 0 });
  });
});

describe('rejection', () => {
  test('five 500s while /health answers reject the write and unblock the next', async () => {
    const app = await renderPractice();
    app.server.fail('PATCH', '/clients/:id', 500, 'internal_error');
    await app.editNotes('Second');
    await app.write((writes) => writes.createRecord('clients', { first_name: 'Idris' }));
    await advanceTime(60_000);
    expect(app.server.getRequests('PATCH', `/clients/${client.id}`)).toHaveLength(5);
    expect(app.server.data.clients).toHaveLength(2);
    expect(app.getValue().sync).toMatchObject({ pendingCount: 0, notSavedCount: 1 });
  });

  test('500s while /health fails never reject the write', async () => {
    const app = await renderPractice();
    app.server.fail('PATCH', '/clients/:id', 500, 'internal_error');
    app.server.fail('GET', '/health', 503, 'service_unavailable');
    await app.editNotes('Second');
    await advanceTime(300_000);
    expect(app.getValue().sync).toEqual({ isOffline: true, pendingCount: 1, notSavedCount: 0 });
  });

  test('a write that depends on a rejected one is listed unsent, and follows its retry', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await createClientWithAppointment(app);
    const removeFailure = app.server.fail('POST', '/clients', 422, 'validation_failed');
    await app.setOffline(false);
    expect(app.getValue().sync.notSavedCount).toBe(2);
    expect(app.server.getRequests('POST', '/appointments')).toEqual([]);

    removeFailure();
    await app.retryFirst('unchanged');
    expect(app.server.data.appointments).toHaveLength(2);
    expect(app.getValue().sync.notSavedCount).toBe(0);
  });

  test('several rejections in one replay reload the cache once', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes('Second');
    await app.write((writes) =>
      writes.updateRecord('appointments', appointment, { notes: 'Sore' }),
    );
    app.server.fail('PATCH', '/.*', 409, 'edit_conflict');
    app.server.requests.length = 0;
    await app.setOffline(false);
    expect(app.getValue().sync.notSavedCount).toBe(2);
    expect(app.server.getRequests('GET', '/clients')).toHaveLength(1);
  });

  test('a rejected write reloads the record and stays listed after a restart', async () => {
    const app = await renderPractice();
    app.server.data.clients[0].notes = 'From the tablet';
    await app.editNotes('Second');
    expect(app.getValue().clients[0].notes).toBe('From the tablet');

    await app.restart();
    expect(app.getValue().rejected.writes).toMatchObject([
      { fields: { notes: 'Second' }, rejection: { code: 'edit_conflict' } },
    ]);
  });
});
