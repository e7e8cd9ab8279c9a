import AsyncStorage from '@react-native-async-storage/async-storage';

import { useDraft } from '@/hooks/data/useDraft';
import { useRejectedWrites } from '@/hooks/sync/useRejectedWrites';
import { buildAppointment, buildClient, buildPayment, DEFAULT_SERVICE_ID } from '@/test/factories';
import { renderDataHook } from '@/test/renderDataHook';

const client = buildClient();
const otherClient = buildClient({ first_name: 'Yann' });
const appointment = buildAppointment({ client });
/** Older than the months that the cache holds. */
const oldAppointment = buildAppointment({ client, starts_at: '2025-01-14T09:00:00Z' });
const payment = buildPayment({ appointment, status: 'pending' });

async function renderPractice() {
  const app = await renderDataHook(
    () => ({
      rejected: useRejectedWrites(),
      draft: useDraft(`appointment-notes/${oldAppointment.id}`, oldAppointment),
    }),
    {
      data: {
        clients: [client, otherClient],
        appointments: [appointment, oldAppointment],
        payments: [payment],
      },
    },
  );
  app.server.fail('PATCH', '/.*', 409, 'edit_conflict');
  return {
    ...app,
    editNotes: () =>
      app.write(async ({ updateRecord }) => {
        await updateRecord('clients', client, { notes: 'Asthma' });
        await updateRecord('appointments', appointment, { notes: 'Left knee' });
        await updateRecord('clients', otherClient, { notes: 'Migraine' });
      }),
    deleteClient: () => app.write((writes) => writes.deleteRecord('clients', client)),
    deleteClientElsewhere: () => app.server.data.clients.shift(),
    listRejectedNotes: () => app.getValue().rejected.writes.map(({ fields }) => fields.notes),
  };
}

async function listDraftKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.includes('/drafts/'));
}

describe("a client's rejected writes", () => {
  test('are erased from disk by a deletion that is still offline', async () => {
    const app = await renderPractice();
    await app.editNotes();
    expect(app.listRejectedNotes()).toEqual(['Asthma', 'Left knee', 'Migraine']);
    await app.setOffline(true);
    await app.deleteClient();
    await app.restart();
    expect(app.listRejectedNotes()).toEqual(['Migraine']);
  });

  test('are erased when they are rejected after the deletion was queued', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes();
    await app.deleteClient();
    await app.setOffline(false);
    expect(app.listRejectedNotes()).toEqual(['Migraine']);
  });

  test('are erased by the event of a deletion on another device', async () => {
    const app = await renderPractice();
    await app.editNotes();
    app.deleteClientElsewhere();
    await app.emitEvent('data.changed', 'clients', client.id);
    expect(app.listRejectedNotes()).toEqual(['Migraine']);
  });

  test('are erased when that event was missed', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.editNotes();
    app.deleteClientElsewhere();
    await app.setOffline(false);
    expect(app.listRejectedNotes()).toEqual(['Migraine']);
  });

  test('keep a payment outcome, without the name', async () => {
    const app = await renderPractice();
    await app.write((writes) => writes.updateRecord('payments', payment, { status: 'approved' }));
    await app.deleteClient();
    const { writes } = app.getValue().rejected;
    expect(writes).toMatchObject([{ fields: { status: 'approved' } }]);
    expect(JSON.stringify(writes)).not.toContain(client.first_name);
  });

  test('are erased when the deleted client was added offline and is refused', async () => {
    const app = await renderPractice();
    app.server.fail('POST', '/clients', 422, 'validation_failed');
    await app.setOffline(true);
    await app.write(async ({ createRecord, deleteRecord }) => {
      const record = await createRecord('clients', { first_name: 'Idris', notes: 'Asthma' });
      await deleteRecord('clients', record);
    });
    await app.setOffline(false);
    expect(app.listRejectedNotes()).toEqual([]);
  });

  test('stay when the check for a deletion fails', async () => {
    const app = await renderPractice();
    await app.editNotes();
    app.server.fail('GET', '/clients/.*', 503, 'service_unavailable');
    await app.restart();
    expect(app.listRejectedNotes()).toEqual(['Asthma', 'Left knee', 'Migraine']);
  });

  test('stay when the client was never created', async () => {
    const app = await renderPractice();
    app.server.fail('POST', '/clients', 422, 'validation_failed');
    await app.write(async ({ createRecord }) => {
      const { id } = await createRecord('clients', { first_name: 'Idris', notes: 'Asthma' });
      await createRecord('appointments', {
        client_id: id,
        service_id: DEFAULT_SERVICE_ID,
        starts_at: '2027-01-14T09:00:00Z',
        notes: 'Left knee',
      });
    });
    await app.restart();
    expect(app.listRejectedNotes()).toEqual(['Asthma', 'Left knee']);
  });
});

describe('the draft of an appointment that is not cached', () => {
  test('is erased by a deletion that is still offline', async () => {
    const app = await renderPractice();
    app.getValue().draft.saveDraft('Half a sen');
    await app.setOffline(true);
    await app.deleteClient();
    expect(await listDraftKeys()).toEqual([]);
  });

  test('is erased after a deletion whose event was missed', async () => {
    const app = await renderPractice();
    app.getValue().draft.saveDraft('Half a sen');
    await app.restart();
    expect(await listDraftKeys()).not.toEqual([]);
    app.deleteClientElsewhere();
    await app.restart();
    expect(await listDraftKeys()).toEqual([]);
  });
});

describe('an appointment that was reassigned before its first client is deleted', () => {
  const reassignment = { client_id: otherClient.id };

  async function renderWithUnsavedNotes() {
    const app = await renderDataHook(
      () => ({
        rejected: useRejectedWrites(),
        draft: useDraft(`appointment-notes/${appointment.id}`, appointment),
      }),
      { data: { clients: [client, otherClient], appointments: [{ ...appointment }] } },
    );
    app.getValue().draft.saveDraft('Half a sen');
    app.server.data.appointments[0].notes = 'Typed elsewhere';
    await app.write((writes) =>
      writes.updateRecord('appointments', appointment, { notes: 'Knee' }),
    );
    return app;
  }

  async function expectNotesKept(app) {
    const { writes } = app.getValue().rejected;
    expect(writes).toMatchObject([{ fields: { notes: 'Knee' }, record: reassignment }]);
    expect(JSON.stringify(writes)).not.toContain(client.first_name);
    expect(await listDraftKeys()).not.toEqual([]);
  }

  test('keeps its unsaved notes, when both were done on this phone', async () => {
    const app = await renderWithUnsavedNotes();
    await app.setOffline(true);
    await app.write((writes) => writes.updateRecord('appointments', appointment, reassignment));
    await app.write((writes) => writes.deleteRecord('clients', client));
    await app.setOffline(false);
    await expectNotesKept(app);
  });

  test('keeps its unsaved notes, when both events were missed', async () => {
    const app = await renderWithUnsavedNotes();
    Object.assign(app.server.data.appointments[0], reassignment);
    app.server.data.clients.shift();
    await app.restart();
    await expectNotesKept(app);
  });

  test('keeps the notes of a reassignment that is rejected', async () => {
    const app = await renderPractice();
    await app.setOffline(true);
    await app.write((writes) =>
      writes.updateRecord('appointments', appointment, { ...reassignment, notes: 'Knee' }),
    );
    await app.deleteClient();
    await app.setOffline(false);
    expect(app.listRejectedNotes()).toEqual(['Knee']);
    expect(JSON.stringify(app.getValue().rejected.writes)).not.toContain(client.first_name);
  });
});
