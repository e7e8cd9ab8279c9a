import { screen } from '@testing-library/react-native';

import { getPatchBody } from '@/test/appointments';
import { buildAppointment, buildClient, buildService, DEFAULT_SERVICE_ID } from '@/test/factories';
import { pickValue, pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const client = buildClient({ email: 'roux@example.com' });

async function renderForm(action, overrides = {}, { appointments = [], ...data } = {}) {
  const appointment = buildAppointment({ client, ...overrides });
  const app = await renderPage(`/${action}-appointment/${appointment.id}`, {
    data: { clients: [client], appointments: [{ ...appointment }, ...appointments], ...data },
  });
  return { app, appointment, getBody: () => getPatchBody(app, appointment) };
}

describe('editing', () => {
  test('a new price is the only field sent', async () => {
    const { getBody } = await renderForm('edit');

    await typeText('Price', '45,50');
    await pressButton('Save');

    expect(getBody().price_cents).toBe(4550);
    expect(getBody().expected).toEqual({ price_cents: 6000 });
  });

  test('an unreadable price shows an error and keeps the input', async () => {
    const { getBody } = await renderForm('edit');

    await typeText('Price', 'sixty');
    await pressButton('Save');

    expect(screen.getByText(/^Enter an amount such as/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Price')).toHaveDisplayValue('sixty');
    expect(getBody()).toBeUndefined();
  });

  test('another service brings its duration and price', async () => {
    const followUp = buildService({ name: 'Follow-up', duration_min: 45, price_cents: 5000 });
    const services = [buildService({ id: DEFAULT_SERVICE_ID }), followUp];
    const { getBody } = await renderForm('edit', {}, { services });

    await pressControl('radio', /Follow-up/);
    await pressButton('Save');

    expect(getBody()).toMatchObject({
      service_id: followUp.id,
      ends_at: '2027-01-12T13:45:00.000Z',
      price_cents: 5000,
    });
  });

  test('another client with the email switched off gets no reminder either', async () => {
    const other = buildClient({ first_name: 'Yann', email: 'yann@example.com' });
    const { getBody } = await renderForm('edit', {}, { clients: [client, other] });

    await pressButton(/Change/);
    await pressButton(/Yann Roux/);
    await pressControl('switch', /yann@example.com/);
    await pressButton('Save');

    expect(getBody()).toMatchObject({
      client_id: other.id,
      notify_client: false,
      reminder_enabled: false,
    });
  });

  test('the email switch appears only once the start changes', async () => {
    await renderForm('edit');
    expect(screen.queryByRole('switch')).toBeNull();

    await pickValue(/^Start/, '16:00');

    expect(screen.getByRole('switch', { name: /Email the client/ })).toBeChecked();
  });

  test('a completed appointment cannot be put in the future', async () => {
    await renderForm('edit', { starts_at: '2027-01-12T08:00:00Z', status: 'completed' });

    await pickValue(/^Start/, '16:00');

    expect(screen.getByText(/can’t be in the future/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a cancelled appointment takes a late fee and notes, but no new time', async () => {
    const { getBody } = await renderForm('edit', { status: 'cancelled' });
    expect(screen.queryByRole('button', { name: /^Start/ })).toBeNull();

    await typeText('Late cancellation fee', '30');
    await typeText('Notes', 'Called an hour before');
    await pressButton('Save');

    expect(getBody()).toMatchObject({ price_cents: 3000, notes: 'Called an hour before' });
  });

  test('a late fee can be the full price', async () => {
    const { getBody } = await renderForm('edit', { status: 'cancelled', price_cents: 6000 });

    await typeText('Late cancellation fee', '60');
    await pressButton('Save');

    expect(getBody()).toMatchObject({ has_late_fee: true });
  });

  test('a note on a cancelled appointment charges no fee', async () => {
    const { getBody } = await renderForm('edit', { status: 'cancelled' });

    await typeText('Notes', 'Unwell');
    await pressButton('Save');

    expect(getBody()).not.toHaveProperty('has_late_fee');
    expect(getBody()).not.toHaveProperty('price_cents');
  });
});

describe('moving', () => {
  test('a free time keeps the duration and emails the client', async () => {
    const { app, getBody } = await renderForm('move', { ends_at: '2027-01-12T13:30:00Z' });

    await pressControl('radio', '16:00');
    await pressButton('Move');

    expect(app.server.data.appointments[0]).toMatchObject({
      starts_at: '2027-01-12T15:00:00.000Z',
      ends_at: '2027-01-12T15:30:00.000Z',
    });
    expect(getBody().notify_client).toBe(true);
  });

  test('an overlap is named and can be confirmed', async () => {
    const other = buildAppointment({
      client: buildClient({ first_name: 'Yann' }),
      starts_at: '2027-01-12T15:00:00Z',
    });
    const { getBody } = await renderForm('move', {}, { appointments: [other] });

    await pickValue(/^Start/, '16:30');
    expect(screen.getByText('Overlaps Yann Roux, 16:00 – 17:00.')).toBeOnTheScreen();
    await pressButton('Move anyway');

    expect(getBody().allow_overlap).toBe(true);
  });

  test('the appointment does not overlap its own time', async () => {
    await renderForm('move');

    await pickValue(/^Start/, '14:15');

    expect(screen.getByRole('button', { name: 'Move' })).toBeEnabled();
  });
});

describe('cancelling', () => {
  test('the confirmation names the client and the time', async () => {
    await renderForm('cancel');

    expect(screen.getByText('Cancel the appointment with Camille Roux?')).toBeOnTheScreen();
    expect(screen.getByText('14:00 – 15:00')).toBeOnTheScreen();
    expect(screen.getByText(/^Tuesday,? 12 January$/)).toBeOnTheScreen();
  });

  test('the reason and the email choice are sent', async () => {
    const { getBody } = await renderForm('cancel');

    await typeText('Reason (optional)', 'Flu');
    await pressControl('switch', /Email the client/);
    await pressButton('Cancel this appointment');

    expect(getBody()).toMatchObject({
      status: 'cancelled',
      cancel_reason: 'Flu',
      notify_client: false,
    });
  });

  test('offline, the appointment says that the client has not been told', async () => {
    const appointment = buildAppointment({ client });
    const app = await renderPage(`/appointment/${appointment.id}`, {
      data: { clients: [client], appointments: [appointment] },
    });
    await app.setOffline(true);

    await pressButton('Cancel');
    await pressButton('Cancel this appointment');

    expect(screen.getByText('The client has not been told yet')).toBeOnTheScreen();
  });
});

test.each(['move', 'cancel'])(
  'the %s form refuses an appointment that is not booked',
  async (action) => {
    await renderForm(action, { status: 'cancelled' });

    expect(screen.getByText('This appointment is no longer booked')).toBeOnTheScreen();
  },
);
