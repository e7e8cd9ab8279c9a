import { screen } from '@testing-library/react-native';

import { buildAppointment, buildClient } from '@/test/factories';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const client = buildClient({
  email: 'camille+a?b@example.com',
  phone: '+33639980002',
  birth_date: '1984-03-25',
  notes: 'Stiff neck',
});
const url = `/client/${client.id}`;

function renderRecord(data = {}, options = {}) {
  return renderPage(url, { data: { clients: [client], ...data }, ...options });
}

function spyOnOpenUrl() {
  return jest.spyOn(jest.requireMock('expo-linking'), 'openURL');
}

test('shows the phone number in national form and the age', async () => {
  await renderRecord();
  expect(screen.getByText('06 39 98 00 02')).toBeOnTheScreen();
  expect(screen.getByText('25 Mar 1984 · 42 years old')).toBeOnTheScreen();
});

test.each([
  ['Call', 'tel:+33639980002'],
  ['Text', 'sms:+33639980002'],
  ['Email', 'mailto:camille%2Ba%3Fb@example.com'],
])('%s opens %s', async (label, expectedUrl) => {
  const openUrl = spyOnOpenUrl().mockResolvedValue(true);
  await renderRecord();
  await pressButton(label);
  expect(openUrl).toHaveBeenLastCalledWith(expectedUrl);
});

test('says so when the device cannot make a call', async () => {
  spyOnOpenUrl().mockRejectedValue(new Error('No activity handles the URL.'));
  await renderRecord();
  await pressButton('Call');
  expect(screen.getByText('This device has no app for that.')).toBeOnTheScreen();
});

test('lists upcoming appointments earliest first, and cancelled ones in the history', async () => {
  await renderRecord({
    appointments: [
      buildAppointment({ client, starts_at: '2027-01-05T09:00:00Z', status: 'completed' }),
      buildAppointment({ client, starts_at: '2027-01-21T09:00:00Z' }),
      buildAppointment({ client, starts_at: '2027-01-14T09:00:00Z' }),
      buildAppointment({ client, starts_at: '2027-01-15T09:00:00Z', status: 'cancelled' }),
    ],
  });
  const texts = screen.getAllByText(/^(Upcoming|History|.* Jan, 10:00)$/);
  expect(texts.map(({ children }) => children[0])).toEqual([
    'Upcoming',
    'Thu 14 Jan, 10:00',
    'Thu 21 Jan, 10:00',
    'History',
    'Fri 15 Jan, 10:00',
    'Tue 5 Jan, 10:00',
  ]);
});

test('a long history opens on demand', async () => {
  const appointments = [1, 2, 3, 4, 5, 6].map((day) =>
    buildAppointment({ client, starts_at: `2027-01-0${day}T09:00:00Z` }),
  );
  await renderRecord({ appointments });
  await pressButton('Show more (2)');
  expect(screen.getByText('Fri 1 Jan, 10:00')).toBeOnTheScreen();
});

test('says that the history is partial when its request fails', async () => {
  await renderRecord(
    { appointments: [buildAppointment({ client })] },
    { configureServer: (server) => server.fail('GET', '/appointments', 400, 'bad_request') },
  );
  expect(screen.getByText(/^Only the appointments stored on this phone/)).toBeOnTheScreen();
});

test('New appointment starts with this client', async () => {
  const app = await renderPage(url, {
    data: { clients: [client] },
    routes: { '(app)/(tabs)/agenda': () => null, '(app)/(modals)/new-appointment': () => null },
  });
  await pressButton('New appointment');
  expect(app.getPathname()).toBe('/new-appointment');
  expect(app.getSearchParams()).toMatchObject({ clientId: client.id });
});

test('an unknown client gets an explanation', async () => {
  await renderRecord({ clients: [] });
  expect(screen.getByText('This client can’t be found')).toBeOnTheScreen();
});

describe('notes', () => {
  async function typeNotes(text) {
    await pressButton(/Stiff neck/);
    await typeText('Private notes', text);
  }

  test('open in one tap and show after saving', async () => {
    const app = await renderRecord();
    await typeNotes('Much looser');
    await pressButton('Save');
    expect(screen.getByText('Much looser')).toBeOnTheScreen();
    expect(app.server.data.clients[0].notes).toBe('Much looser');
  });

  test('keep a draft across a kill', async () => {
    const app = await renderRecord();
    await typeNotes('Much loo');
    await app.restart();
    await pressButton(/Unsaved draft/);
    expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('Much loo');
  });

  test('leave no draft once discarded', async () => {
    await renderRecord();
    await typeNotes('Much loo');
    await pressButton('Close');
    await pressButton('Discard');
    expect(screen.queryByText('Unsaved draft')).toBeNull();
    await pressButton(/Stiff neck/);
    expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('Stiff neck');
  });
});

describe('preferences', () => {
  test('turning emails off also removes the reminder setting', async () => {
    const app = await renderRecord();
    await pressControl('switch', /Send emails/);
    expect(app.server.data.clients[0].emails_enabled).toBe(false);
    expect(screen.queryByText('Reminder')).toBeNull();
  });

  test.each([
    ['24 hours before', { reminders_enabled: true, reminder_lead_h: 24 }],
    ['No reminder', { reminders_enabled: false }],
    ['Your usual setting (48 hours before)', { reminders_enabled: true, reminder_lead_h: null }],
  ])('saves the reminder choice "%s"', async (label, expectedFields) => {
    const app = await renderRecord({ clients: [{ ...client, reminder_lead_h: 5 }] });
    await pressButton(/5 hours before/);
    await pressControl('radio', label);
    expect(app.server.data.clients[0]).toMatchObject(expectedFields);
  });

  test('blocks online booking and marks the record', async () => {
    const app = await renderRecord();
    await pressControl('switch', /Block online booking/);
    expect(app.server.data.clients[0].booking_blocked).toBe(true);
    expect(screen.getByText('Online booking blocked')).toBeOnTheScreen();
  });
});
