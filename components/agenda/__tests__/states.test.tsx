import { act, screen } from '@testing-library/react-native';

import { showAgendaDate } from '@/stores/agenda';
import { setPhoneWindow } from '@/test/agenda';
import { buildAppointment, buildClient } from '@/test/factories';
import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

beforeEach(() => setPhoneWindow());

test('a new account is invited to add an appointment or to share its link', async () => {
  await renderApp({ url: '/agenda' });

  expect(screen.getByText('Your agenda is ready')).toBeOnTheScreen();
});

test('an empty day of a running practice shows no invitation', async () => {
  const client = buildClient({ last_visit_at: '2027-01-05T09:00:00Z' });
  await renderApp({ url: '/agenda', data: { clients: [client] } });

  expect(screen.queryByText('Your agenda is ready')).toBeNull();
});

test('a day that is loading shows a skeleton and offers no free time', async () => {
  await renderApp({
    url: '/agenda',
    configureServer: (server) => server.on('GET', '/agenda', () => new Promise(() => {})),
  });

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Free/ })).toBeNull();
});

test('a stored day stays readable offline', async () => {
  const app = await renderApp({ url: '/agenda', data: { appointments: [buildAppointment()] } });
  await advanceTime(5000);
  await app.setOffline(true);

  await app.restart();

  expect(screen.getByText('Camille Roux')).toBeOnTheScreen();
});

test('a day that is not stored says offline why it is missing', async () => {
  const app = await renderApp({ url: '/agenda' });
  await app.setOffline(true);

  act(() => showAgendaDate('2029-06-05'));
  await advanceTime();

  expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
});

test('Try again loads a day that failed', async () => {
  let isFailing = true;
  await renderApp({
    url: '/agenda',
    data: { appointments: [buildAppointment()] },
    configureServer: (server) =>
      server.on('GET', '/agenda', (_request, next) =>
        isFailing ? [400, { code: 'bad_request' }] : next(),
      ),
  });

  isFailing = false;
  await pressButton('Try again');

  expect(screen.getByText('Camille Roux')).toBeOnTheScreen();
});
