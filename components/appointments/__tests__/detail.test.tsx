import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getPatchBody } from '@/test/appointments';
import { buildAppointment, buildClient } from '@/test/factories';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const THIS_MORNING = '2027-01-12T08:00:00Z';
const NEXT_TUESDAY = '2027-01-19T13:00:00Z';
const client = buildClient({ email: 'roux@example.com', phone: '+33639980001' });

async function renderDetail(overrides = {}, otherAppointments = [], options = {}) {
  const appointment = buildAppointment({ client, ...overrides });
  const app = await renderPage(`/appointment/${appointment.id}`, {
    data: { clients: [client], appointments: [appointment, ...otherAppointments] },
    ...options,
  });
  const getStored = () => app.server.data.appointments.find(({ id }) => id === appointment.id);
  return { app, appointment, getStored };
}

test('shows the client, service, time, status, source and notes', async () => {
  await renderDetail({ source: 'online', notes: 'Stiff neck' });

  const expectedTexts = [
    'Camille Roux',
    'Consultation · 60 min',
    '14:00 – 15:00',
    'Booked',
    'Booked online',
    'Stiff neck',
  ];
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeOnTheScreen();
});

test('an unknown appointment shows an error', async () => {
  await renderPage('/appointment/00000000-0000-4000-8000-00000000dead');

  expect(screen.getByText(/This no longer exists/)).toBeOnTheScreen();
});

test('opening an online change marks it as seen', async () => {
  const { getStored } = await renderDetail({ source: 'online', unseen_change: 'booked' });
  await advanceTime();

  expect(getStored().unseen_change).toBeNull();
});

test.each([
  ['Call Camille Roux', 'tel:+33639980001'],
  ['Email Camille Roux', 'mailto:roux@example.com'],
])('"%s" opens %s', async (name, expectedUrl) => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderDetail();

  await pressButton(name);

  expect(openURL).toHaveBeenCalledWith(expectedUrl);
});

test('a failed email is shown', async () => {
  await renderDetail({ email_failed: true });

  expect(screen.getByText('An email could not be delivered')).toBeOnTheScreen();
});

test('"Book again" opens the form with the client, a week later', async () => {
  const { app } = await renderDetail();

  await pressButton('Book again');
  await pressButton('Save');

  expect(app.server.data.appointments[1]).toMatchObject({
    client_id: client.id,
    starts_at: '2027-01-19T13:00:00.000Z',
  });
});

describe('earlier visits', () => {
  const buildHistory = () => [
    buildAppointment({ client, starts_at: '2026-12-15T09:00:00Z', notes: 'Shoulder still stiff' }),
    buildAppointment({ client, starts_at: '2026-12-22T09:00:00Z', status: 'no_show' }),
  ];

  test('give the visit number and the last date', async () => {
    await renderDetail({}, buildHistory());

    expect(screen.getByText('2nd visit · last on 15 Dec 2026')).toBeOnTheScreen();
  });

  test('are not ruled out for a client without recorded ones', async () => {
    await renderDetail({}, []);

    expect(screen.getByText('First recorded visit')).toBeOnTheScreen();
  });

  test('have their latest note one tap away', async () => {
    await renderDetail({}, buildHistory());
    expect(screen.queryByText('Shoulder still stiff')).toBeNull();

    await pressButton(/Previous note/);

    expect(screen.getByText('Shoulder still stiff')).toBeOnTheScreen();
  });
});

describe('the status', () => {
  test.each(['Completed', 'No-show'])('"%s" is disabled before the start', async (name) => {
    await renderDetail();

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test.each([
    ['booked', 'Completed', 'completed'],
    ['booked', 'No-show', 'no_show'],
    ['completed', 'No-show', 'no_show'],
    ['completed', 'Reopen', 'booked'],
    ['no_show', 'Completed', 'completed'],
  ])('from %s, "%s" gives %s', async (status, name, expectedStatus) => {
    const { getStored } = await renderDetail({ starts_at: THIS_MORNING, status });

    await pressButton(name);

    expect(getStored().status).toBe(expectedStatus);
  });

  test('correcting a no-show whose time was given away warns first', async () => {
    const other = buildAppointment({
      client: buildClient({ first_name: 'Yann' }),
      starts_at: THIS_MORNING,
    });
    const { getStored } = await renderDetail({ starts_at: THIS_MORNING, status: 'no_show' }, [
      other,
    ]);

    await pressButton('Reopen');
    expect(screen.getByText('Overlaps Yann Roux, 09:00 – 10:00.')).toBeOnTheScreen();
    await pressButton('Change it anyway');

    expect(getStored().status).toBe('booked');
  });

  test('a cancelled appointment shows its reason and offers no status change', async () => {
    await renderDetail({ starts_at: THIS_MORNING, status: 'cancelled', cancel_reason: 'Flu' });

    expect(screen.getByText('Reason: Flu')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Reopen|Completed|No-show|Move|Cancel)$/ }),
    ).toBeNull();
  });
});

describe('"Booked as"', () => {
  const booking = { source: 'online', booked_name: 'Lou Roux', booked_phone: '+33639980002' };

  test('makes a separate client without an email to them', async () => {
    const { app, appointment } = await renderDetail(booking);
    expect(screen.getByText('Booked as Lou Roux')).toBeOnTheScreen();

    await pressButton('Make a separate client');
    await pressButton('Create the client');

    const newClient = app.server.data.clients.find(({ id }) => id !== client.id);
    expect(newClient).toMatchObject({
      first_name: 'Lou',
      email: client.email,
      phone: '+33639980002',
    });
    expect(getPatchBody(app, appointment)).toMatchObject({
      client_id: newClient.id,
      notify_client: false,
    });
  });

  test('can be dismissed as the same person', async () => {
    const { getStored } = await renderDetail(booking);

    await pressButton('It’s the same person');

    expect(getStored().booked_name).toBeNull();
  });
});

describe('the reminder', () => {
  test('shows when it is due', async () => {
    await renderDetail({ starts_at: NEXT_TUESDAY });

    expect(
      screen.getByRole('switch', { name: /roux@example.com, Sun,? 17 Jan, 14:00/ }),
    ).toBeChecked();
  });

  test('can be turned off', async () => {
    const { getStored } = await renderDetail({ starts_at: NEXT_TUESDAY });

    await pressControl('switch', /Reminder/);

    expect(getStored().reminder_enabled).toBe(false);
  });

  test('shows when it was sent', async () => {
    await renderDetail({ reminder_sent_at: '2027-01-10T13:00:00Z' });

    expect(screen.getByText(/^Sent Sun,? 10 Jan, 14:00/)).toBeOnTheScreen();
  });
});

describe('the notes', () => {
  test('an offline edit shows the banner and syncs after reconnecting', async () => {
    const { app, getStored } = await renderDetail();
    await app.setOffline(true);

    await pressButton('Add a note');
    await typeText('Private notes', 'Written without signal');
    await pressButton('Save');

    expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
    expect(screen.getByText('Written without signal')).toBeOnTheScreen();
    expect(screen.getByText('Pending')).toBeOnTheScreen();
    expect(getStored().notes).toBeNull();

    await app.setOffline(false);

    expect(getStored().notes).toBe('Written without signal');
    expect(screen.queryByText(/You’re offline/)).toBeNull();
  });

  test('a half-written note survives a kill', async () => {
    const { app } = await renderDetail();
    await pressButton('Add a note');
    await typeText('Private notes', 'Half a sen');

    await app.restart();
    await pressButton(/Add a note/);

    expect(screen.getByLabelText('Private notes')).toHaveDisplayValue('Half a sen');
  });
});

test('payment is disabled while offline', async () => {
  const { app } = await renderDetail();

  await app.setOffline(true);

  expect(screen.getByRole('button', { name: /payment · €60/ })).toBeDisabled();
});
