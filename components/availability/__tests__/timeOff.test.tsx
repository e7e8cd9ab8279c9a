import { screen } from '@testing-library/react-native';

import { buildAppointment, buildClient, buildTimeOff } from '@/test/factories';
import { pickValue, pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

async function openNewTimeOff(data = {}) {
  const app = await renderPage('/availability', { data });
  await pressButton('Add time off');
  return app;
}

test('adds whole days in the timezone of the practice', async () => {
  const app = await openNewTimeOff();
  await pickValue(/First day/, '2027-03-27');
  await pickValue(/Last day/, '2027-03-28');
  await typeText(/^Label/, 'Easter');
  await pressButton('Save');

  expect(app.server.data.timeOff).toMatchObject([
    { starts_at: '2027-03-26T23:00:00.000Z', ends_at: '2027-03-28T22:00:00.000Z', label: 'Easter' },
  ]);
  expect(screen.getByText('Sat 27 Mar – Sun 28 Mar')).toBeVisible();
});

test('adds some hours', async () => {
  await openNewTimeOff();
  await pressControl('radio', 'Some hours');
  await pickValue(/Date/, '2027-01-14');
  await pickValue(/End/, '16:30');
  await pressButton('Save');

  expect(screen.getByText('Thu 14 Jan · 14:00 – 16:30')).toBeVisible();
});

test('refuses an end before the start', async () => {
  const app = await openNewTimeOff();
  await pressControl('radio', 'Some hours');
  await pickValue(/End/, '13:00');
  await pressButton('Save');

  expect(screen.getByText('The end must be after the start.')).toBeVisible();
  expect(app.server.data.timeOff).toEqual([]);
});

test('asks before it discards a picked date', async () => {
  await openNewTimeOff();
  await pickValue(/Last day/, '2027-01-20');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('deletes time off', async () => {
  const data = { timeOff: [buildTimeOff({ label: 'Training' })] };
  const app = await renderPage('/availability', { data });
  await pressButton(/Training/);
  await pressButton(/Delete this time off/);
  await pressButton('Delete');

  expect(app.server.data.timeOff).toEqual([]);
});

describe('over booked appointments', () => {
  const clients = [
    buildClient({ first_name: 'Emailed', email: 'own@example.com' }),
    buildClient({ first_name: 'Shared', email: 'family@example.com', phone: '+33612345601' }),
    buildClient({ first_name: 'Muted', email: 'muted@example.com', emails_enabled: false }),
    buildClient({ first_name: 'Phoned', phone: '+33612345602' }),
  ];
  const appointments = clients.map((client, index) =>
    buildAppointment({ client, starts_at: `2027-01-12T1${index + 2}:00:00Z` }),
  );
  const startedAppointment = buildAppointment({ starts_at: '2027-01-12T08:00:00Z' });
  const sibling = buildClient({ email: 'Family@example.com' });

  async function saveSickDay() {
    const app = await openNewTimeOff({
      clients: [...clients, sibling],
      appointments: [...appointments, startedAppointment],
    });
    await pressButton('Save');
    return app;
  }

  async function cancelAll() {
    await pressButton('Cancel these and tell the clients');
    await pressButton('Yes, cancel');
  }

  function listNotifyFlags({ server }) {
    return appointments.map(
      ({ id }) => server.getRequests('PATCH', `/appointments/${id}`)[0].body.notify_client,
    );
  }

  test('cancels those that have not started', async () => {
    const app = await saveSickDay();
    await cancelAll();

    const statuses = app.server.data.appointments.map(({ status }) => status);
    expect(statuses).toEqual(['cancelled', 'cancelled', 'cancelled', 'cancelled', 'booked']);
  });

  test('emails only a client with an address of their own and emails on', async () => {
    const app = await saveSickDay();
    await cancelAll();

    expect(listNotifyFlags(app)).toEqual([true, false, false, false]);
  });

  test('emails a shared address once its switch is turned on', async () => {
    const app = await saveSickDay();
    await pressControl('switch', /family@example.com/);
    await cancelAll();

    expect(listNotifyFlags(app)).toEqual([true, true, false, false]);
  });

  test('then lists who is to be called', async () => {
    await saveSickDay();
    await cancelAll();

    const callButtons = screen.getAllByRole('button', { name: /^Call / });
    expect(callButtons).toHaveLength(2);
    expect(screen.getByText(/06 12 34 56 02/)).toBeVisible();
    expect(screen.getByText(/No phone number/)).toBeVisible();
  });

  test('lists who is to be called again after a restart', async () => {
    const app = await saveSickDay();
    await cancelAll();
    await app.restart({ url: `/edit-time-off/${app.server.data.timeOff[0].id}` });
    await pressButton(/4 appointments cancelled/);

    expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(2);
  });

  test('says offline that the clients have not been told', async () => {
    const app = await saveSickDay();
    await app.setOffline(true);
    await cancelAll();

    expect(screen.getByText('The client has not been told yet')).toBeVisible();
  });

  test('keeps them, and the time off, on request', async () => {
    const app = await saveSickDay();
    await pressButton('Keep the appointments');

    expect(app.getPathname()).toBe('/availability');
    expect(app.server.data.timeOff).toHaveLength(1);
    expect(app.server.data.appointments).toEqual([...appointments, startedAppointment]);
  });
});

describe('over several appointments of one client', () => {
  const clients = ['own', 'other'].map((name) => buildClient({ email: `${name}@example.com` }));
  const appointments = [0, 1, 0, 0].map((clientIndex, index) =>
    buildAppointment({
      client: clients[clientIndex],
      starts_at: `2027-01-12T1${index + 2}:00:00Z`,
    }),
  );

  async function listDeferralFlags({ server }) {
    await pressButton('Cancel these and tell the clients');
    await pressButton('Yes, cancel');
    return server.requests
      .filter(({ method }) => method === 'PATCH')
      .map(({ body }) => body.defer_notice);
  }

  test('defers the email until their last cancellation', async () => {
    const app = await openNewTimeOff({ clients, appointments });
    await pressButton('Save');

    expect(await listDeferralFlags(app)).toEqual([true, false, true, false]);
  });

  test('does not defer the email for a date whose switch is off', async () => {
    const app = await openNewTimeOff({ clients, appointments });
    await pressButton('Save');
    await pressControl('switch', /own@example.com/);

    expect(await listDeferralFlags(app)).toEqual([true, false, false, false]);
  });
});
