import { screen } from '@testing-library/react-native';

import { pressButton } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

async function renderFailedLoad() {
  let removeFailure;
  const app = await renderPage('/practice', {
    configureServer: (server) => {
      removeFailure = server.fail('GET', '/practitioner', 503, 'service_unavailable');
    },
  });
  return { app, removeFailure };
}

test('a practice that failed to load opens by itself when the server answers again', async () => {
  const { removeFailure } = await renderFailedLoad();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();

  removeFailure();
  await advanceTime(10_000);

  expect(screen.getByRole('tab', { name: 'Clients' })).toBeOnTheScreen();
});

test('a practice that failed to load can be signed out of', async () => {
  const { app } = await renderFailedLoad();

  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(app.getPathname()).toBe('/sign-in');
});
