import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { useClients } from '@/hooks/data/useClients';
import { useSyncStore } from '@/stores/sync';
import { buildClient } from '@/test/factories';
import { createNetworkError } from '@/test/fakeApi/FakeApi';
import { buildErrorResponse } from '@/test/fakeApi/types';
import { renderDataHook } from '@/test/renderDataHook';
import { advanceTime } from '@/test/testDevice';

const MAX_BACKOFF_MS = 30_000;
const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    'create',
    'edit',
    'edit',
    'remoteEdit',
    'restart',
    'toggleNetwork',
    'wait',
  ),
  clientIndex: fc.nat(5),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'dropRequest',
  'dropResponse',
  'hang',
  'refuse',
);

/** Applies one fault to each write request. Returns the notes that the server stored, in order. */
function injectFaults(server, faults) {
  const appliedNotes = [];
  const listNotes = () => server.data.clients.map(({ notes }) => notes);

  async function handleWrite({ body }, next) {
    const fault = faults.shift();
    if (fault === 'dropRequest') throw createNetworkError();
    // A real server does not refuse the repeat of a write that it accepted.
    if (fault === 'refuse' && !appliedNotes.includes(body.notes)) {
      return buildErrorResponse(422, 'validation_failed');
    }
    const previousCount = listNotes().filter((notes) => notes === body.notes).length;
    const response = await next();
    if (listNotes().filter((notes) => notes === body.notes).length > previousCount) {
      appliedNotes.push(body.notes);
    }
    if (fault === 'dropResponse') throw createNetworkError();
    return fault === 'hang' ? new Promise(() => {}) : response;
  }

  server.on('POST', '/clients', handleWrite);
  server.on('PATCH', '/clients/:id', handleWrite);
  return appliedNotes;
}

async function runScenario(steps, faults) {
  await AsyncStorage.clear();
  const app = await renderDataHook(() => useClients().data, { data: { clients: [buildClient()] } });
  const appliedNotes = injectFaults(app.server, faults);
  const writtenNotes = [];
  let isOffline = false;

  for (const [stepIndex, { action, clientIndex }] of steps.entries()) {
    const notes = `Note ${stepIndex}`;
    const pickClient = (clients) => clients[clientIndex % clients.length];
    if (action === 'create' || action === 'edit') writtenNotes.push(notes);

    if (action === 'create') {
      await app.write((writes) => writes.createRecord('clients', { first_name: 'Idris', notes }));
    } else if (action === 'edit') {
      await app.write((writes) =>
        writes.updateRecord('clients', pickClient(app.getValue()), { notes }),
      );
    } else if (action === 'remoteEdit') {
      pickClient(app.server.data.clients).notes = `Remote ${stepIndex}`;
    } else if (action === 'toggleNetwork') {
      isOffline = !isOffline;
      await app.setOffline(isOffline);
    } else if (action === 'restart') {
      await app.restart();
    } else {
      await advanceTime(MAX_BACKOFF_MS);
    }
  }

  faults.length = 0;
  await app.setOffline(false);
  await app.restart();
  const { pendingWrites, rejectedWrites } = useSyncStore.getState();
  const outcome = {
    writtenNotes,
    appliedNotes,
    pendingWrites,
    rejectedNotes: rejectedWrites.map(({ fields }) => fields.notes),
    shownClients: app.getValue(),
    storedClients: app.server.data.clients,
  };
  await app.unmount();
  return outcome;
}

test.each(SEEDS)('each write is applied once or listed as not saved (seed %i)', async (seed) => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 5, maxLength: 20 }),
      fc.array(faultArbitrary, { minLength: 5, maxLength: 20 }),
      async (steps, faults) => {
        const { writtenNotes, appliedNotes, rejectedNotes, ...outcome } = await runScenario(steps, [
          ...faults,
        ]);
        expect(outcome.pendingWrites).toEqual([]);
        expect(appliedNotes).toEqual(writtenNotes.filter((notes) => appliedNotes.includes(notes)));
        expect(new Set([...appliedNotes, ...rejectedNotes])).toEqual(new Set(writtenNotes));
        expect(outcome.shownClients).toEqual(outcome.storedClients);
      },
    ),
    { seed, numRuns: 5 },
  );
});
