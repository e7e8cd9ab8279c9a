import AsyncStorage from '@react-native-async-storage/async-storage';

import { useClients } from '@/hooks/data/useClients';
import { useDraft } from '@/hooks/data/useDraft';
import { api } from '@/services/api/client';
import { useSessionStore } from '@/stores/session';
import { useSyncStore } from '@/stores/sync';
import { ACCOUNT_ID, buildClient } from '@/test/factories';
import { createNetworkError } from '@/test/fakeApi/FakeApi';
import { renderDataHook } from '@/test/renderDataHook';
import { advanceTime } from '@/test/testDevice';

const OTHER_ACCOUNT_ID = '00000000-0000-4000-8000-000000000009';
const client = buildClient({ notes: 'First' });

function renderSession(options = {}) {
  return renderDataHook(
    () => ({ clients: useClients().data, draft: useDraft(`client-notes/${client.id}`, client) }),
    { data: { clients: [client] }, ...options },
  );
}

async function renderRevokedSessionWithQueuedWrite() {
  const app = await renderSession();
  await app.setOffline(true);
  await app.write((writes) => writes.updateRecord('clients', client, { notes: 'Second' }));
  app.server.revokeSession();
  await app.setOffline(false);
  return app;
}

describe('tokens', () => {
  test('concurrent requests with an expired token share one refresh', async () => {
    const app = await renderSession();
    app.server.expireAccessToken();
    const responses = await app.runAction(() =>
      Promise.all([api.get('/services'), api.get('/time-off')]),
    );
    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(app.server.getRequests('POST', '/auth/refresh')).toHaveLength(1);
  });

  test('refreshed tokens are the ones that a restart uses', async () => {
    const app = await renderSession();
    app.server.expireAccessToken();
    await app.runAction(() => api.get('/services'));
    await app.restart();
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedIn', isRestored: true });
    expect(app.server.getRequests('POST', '/auth/refresh')).toHaveLength(1);
  });

  test('a network failure during a refresh signs nobody out', async () => {
    const app = await renderSession();
    app.server.expireAccessToken();
    app.server.on('POST', '/auth/refresh', () => Promise.reject(createNetworkError()));
    await expect(app.runAction(() => api.get('/services'))).rejects.toMatchObject({
      code: 'network_error',
    });
    expect(useSessionStore.getState().status).toBe('signedIn');
  });

  test('a revoked session is noticed through the event stream, and leaves nothing on disk', async () => {
    const app = await renderSession();
    app.server.revokeSession();
    await advanceTime(1000);
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', isExpired: true });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('a 401 with queued writes', () => {
  test('keeps the queue on disk and erases the cache', async () => {
    await renderRevokedSessionWithQueuedWrite();
    const keys = await AsyncStorage.getAllKeys();
    expect(useSessionStore.getState().status).toBe('signedOut');
    expect(keys.length).toBeGreaterThan(0);
    expect(keys.filter((key) => !key.includes('/writes/'))).toEqual([]);
  });

  test('replays them when the same account signs in', async () => {
    const app = await renderRevokedSessionWithQueuedWrite();
    await app.signIn();
    expect(app.server.data.clients[0].notes).toBe('Second');
  });

  test('neither shows nor replays them for another account', async () => {
    const app = await renderRevokedSessionWithQueuedWrite();
    app.server.accountId = OTHER_ACCOUNT_ID;
    await app.signIn();
    expect(useSyncStore.getState()).toMatchObject({ pendingWrites: [], rejectedWrites: [] });
    expect(app.server.getRequests('PATCH', `/clients/${client.id}`)).toEqual([]);
  });

  test('keeps them through the sign-out of another account', async () => {
    const app = await renderRevokedSessionWithQueuedWrite();
    app.server.accountId = OTHER_ACCOUNT_ID;
    await app.signIn();
    await app.signOut();
    app.server.accountId = ACCOUNT_ID;
    await app.signIn();
    expect(app.server.data.clients[0].notes).toBe('Second');
  });
});

describe('sign-out', () => {
  test('erases the tokens, the key and all local data, offline too', async () => {
    const app = await renderSession();
    await app.setOffline(true);
    await app.write((writes) => writes.updateRecord('clients', client, { notes: 'Second' }));
    await app.signOut();
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(await app.adapters.secureStorage.getItem('session-tokens')).toBeNull();
    expect(await app.adapters.secureStorage.getItem(`storage-key.${ACCOUNT_ID}`)).toBeNull();
  });

  test("keeps a late answer out of the next account's cache", async () => {
    const app = await renderSession();
    app.server.on('PATCH', '/clients/:id', async (_request, next) => {
      const response = await next();
      return new Promise((resolve) => setTimeout(() => resolve(response), 5000));
    });
    await app.write((writes) => writes.updateRecord('clients', client, { notes: 'Second' }));
    await app.signOut();
    app.server.accountId = OTHER_ACCOUNT_ID;
    app.server.data.clients = [];
    await app.signIn();
    await advanceTime(5000);
    expect(app.getValue().clients).toEqual([]);
  });

  test('after the account was deleted, erases drafts and is no expiry', async () => {
    const app = await renderSession();
    app.getValue().draft.saveDraft('Half a sen');
    app.server.revokeSession();
    await app.signOut();
    expect(useSessionStore.getState()).toMatchObject({ status: 'signedOut', isExpired: false });
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

describe('drafts', () => {
  test('a half-written note survives a kill', async () => {
    const app = await renderSession();
    app.getValue().draft.saveDraft('Half a sen');
    await app.restart();
    expect(app.getValue().draft.initialDraft).toBe('Half a sen');
  });

  test('a cleared draft stays cleared', async () => {
    const app = await renderSession();
    app.getValue().draft.saveDraft('Half a sen');
    app.getValue().draft.clearDraft();
    await app.restart();
    expect(app.getValue().draft.initialDraft).toBeUndefined();
  });

  test('a client deleted elsewhere leaves no draft', async () => {
    const app = await renderSession();
    app.getValue().draft.saveDraft('Half a sen');
    app.server.data.clients.length = 0;
    await app.emitEvent('data.changed', 'clients', client.id);
    await app.restart();
    expect(app.getValue().draft.initialDraft).toBeUndefined();
  });

  test('deleting a client erases their drafts', async () => {
    const app = await renderSession();
    app.getValue().draft.saveDraft('Half a sen');
    await app.write((writes) => writes.deleteRecord('clients', client));
    await app.restart();
    expect(app.getValue().draft.initialDraft).toBeUndefined();
  });
});
