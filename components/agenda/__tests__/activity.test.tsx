import { screen } from '@testing-library/react-native';

import { setPhoneWindow } from '@/test/agenda';
import { buildAppointment, buildClient } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const routes = { '(app)/(pages)/appointment/[id]': () => null };

function buildOnlineBooking(overrides = {}) {
  return buildAppointment({ source: 'online', unseen_change: 'booked', ...overrides });
}

async function receiveEvent(type, overrides = {}) {
  const app = await renderApp({ url: '/agenda', routes });
  const appointment = buildOnlineBooking(overrides);
  app.server.data.appointments.push(appointment);
  await app.emitEvent(type, 'appointments', appointment.id);
  return { app, appointment };
}

beforeEach(() => setPhoneWindow());

test('an online booking shows a toast and a block marked as booked online', async () => {
  await receiveEvent('booking.created');

  expect(screen.getByText(/^New booking: Camille Roux, Tue,? 12 Jan at 14:00/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Camille Roux.*Booked online/ })).toBeOnTheScreen();
});

test('an online cancellation shows a toast', async () => {
  await receiveEvent('booking.cancelled', { status: 'cancelled', unseen_change: 'cancelled' });

  expect(screen.getByText(/^Camille Roux cancelled .* at 14:00/)).toBeOnTheScreen();
});

test('an online move shows a toast', async () => {
  await receiveEvent('booking.rescheduled', { unseen_change: 'rescheduled' });

  expect(screen.getByText(/^Camille Roux moved to .* at 14:00/)).toBeOnTheScreen();
});

test('tapping the toast opens the appointment', async () => {
  const { app, appointment } = await receiveEvent('booking.created');

  await pressButton(/^New booking/);

  expect(app.getPathname()).toBe(`/appointment/${appointment.id}`);
});

test('changes made overnight are listed behind a badge', async () => {
  const client = buildClient({ first_name: 'Idris', last_name: 'Benali' });
  const cancelled = buildOnlineBooking({ client, status: 'cancelled', unseen_change: 'cancelled' });
  await renderApp({ url: '/agenda', data: { appointments: [buildOnlineBooking(), cancelled] } });

  await pressButton('2 new online changes');

  expect(screen.getByRole('button', { name: /Camille Roux/ })).toHaveTextContent(/New booking/);
  expect(screen.getByRole('button', { name: /Idris Benali/ })).toHaveTextContent(/Cancelled/);
});

test('a listed change opens its appointment', async () => {
  const appointment = buildOnlineBooking();
  const app = await renderApp({ url: '/activity', routes, data: { appointments: [appointment] } });

  await pressButton(/Camille Roux/);

  expect(app.getPathname()).toBe(`/appointment/${appointment.id}`);
});

test('Mark all as seen empties the list, on the server too', async () => {
  const app = await renderApp({ url: '/activity', data: { appointments: [buildOnlineBooking()] } });

  await pressButton('Mark all as seen');

  expect(screen.getByText('You’re up to date')).toBeOnTheScreen();
  expect(app.server.data.appointments[0].unseen_change).toBeNull();
});
