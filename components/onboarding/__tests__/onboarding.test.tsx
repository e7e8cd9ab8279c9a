import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildPractitioner } from '@/test/factories';
import { pressButton, pressControl, typeText } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';

const FINISH = 'Create my practice';

async function startOnboarding() {
  const app = await renderPage('/agenda', { data: { practitioner: null } });
  app.server.on('POST', '/onboarding', () => {
    app.server.data.practitioner = buildPractitioner();
    return [201, app.server.data.practitioner];
  });
  return app;
}

async function completeProfile() {
  await typeText('Your name', 'Anna Moreau');
  await pressControl('radio', 'Osteopath');
  await pressButton('Continue');
}

async function completeAllSteps() {
  await completeProfile();
  await pressButton('Continue');
  await pressButton(FINISH);
}

function getRequestBody({ server }) {
  return server.getRequests('POST', '/onboarding').at(-1).body;
}

test('creates the practice with the region of the phone and the prefilled values', async () => {
  const app = await startOnboarding();
  await completeAllSteps();

  expect(getRequestBody(app)).toMatchObject({
    display_name: 'Anna Moreau',
    profession: 'osteopathy',
    timezone: 'Europe/London',
    currency: 'GBP',
    country: 'GB',
    language: 'en',
    services: [{ name: 'Consultation', duration_min: 60, price_cents: 6000 }],
    availability: [0, 1, 2, 3, 4].flatMap((weekday) => [
      { weekday, start_time: '09:00', end_time: '12:00' },
      { weekday, start_time: '14:00', end_time: '18:00' },
    ]),
  });
});

test('ends with the link and the advice, then opens the agenda', async () => {
  const app = await startOnboarding();
  await completeAllSteps();
  expect(screen.getByText('calendula.test/book/anna-moreau')).toBeVisible();
  expect(screen.getByText(/Enter the appointments that you already have/)).toBeVisible();

  await pressButton('Open my agenda');
  expect(app.getPathname()).toBe('/agenda');
});

test('requires a name and a profession', async () => {
  await startOnboarding();
  await pressButton('Continue');

  expect(screen.getByText('This field is required.')).toBeVisible();
  expect(screen.getByText('Choose your profession.')).toBeVisible();
});

test('reads the price in the chosen currency', async () => {
  const app = await startOnboarding();
  await pressButton(/Currency/);
  await typeText('Name or code', 'JPY');
  await pressControl('radio', /JPY/);
  await completeProfile();
  await typeText('Price', '8000');
  await pressButton('Continue');
  await pressButton(FINISH);

  expect(getRequestBody(app)).toMatchObject({ currency: 'JPY', services: [{ price_cents: 8000 }] });
});

test('checks an added service before the next step', async () => {
  await startOnboarding();
  await completeProfile();
  await pressButton('Add another service');
  await pressButton('Continue');

  expect(screen.getAllByText('This field is required.')).toHaveLength(2);
  expect(screen.getByRole('progressbar', { name: 'Step 2 of 3' })).toBeVisible();
});

test('keeps the input of each step when going back', async () => {
  await startOnboarding();
  await completeProfile();
  await typeText('Service name', 'First visit');
  await pressButton('Back');
  expect(screen.getByDisplayValue('Anna Moreau')).toBeVisible();

  await pressButton('Continue');
  expect(screen.getByDisplayValue('First visit')).toBeVisible();
});

if (Platform.OS === 'android') {
  test('the back button of Android opens the previous step', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await startOnboarding();
    await completeProfile();
    const [, pressBack] = addListener.mock.lastCall;
    act(() => void pressBack());

    expect(screen.getByRole('progressbar', { name: 'Step 1 of 3' })).toBeVisible();
  });
}

test.each([
  [{ 'services.0.name': 'too_long' }, 'Step 2 of 3', 'This is too long.'],
  [{ timezone: 'invalid' }, 'Step 1 of 3', /Time zone: this choice isn’t supported/],
])('reopens the step of the server error %j', async (fields, stepName, message) => {
  const app = await startOnboarding();
  app.server.fail('POST', '/onboarding', 422, 'validation_failed', fields);
  await completeAllSteps();

  expect(screen.getByRole('progressbar', { name: stepName })).toBeVisible();
  expect(screen.getByText(message)).toBeVisible();
});

test('keeps everything for a retry when the server is unreachable', async () => {
  const app = await startOnboarding();
  await app.setOffline(true);
  await completeAllSteps();
  expect(screen.getByText(/can’t be reached/)).toBeVisible();

  await app.setOffline(false);
  await pressButton(FINISH);
  expect(getRequestBody(app).display_name).toBe('Anna Moreau');
});

test('signs out after a confirmation', async () => {
  const app = await startOnboarding();
  await pressButton('Sign out');
  await pressButton('Sign out');

  expect(app.getPathname()).toBe('/sign-in');
});

test('leads to sign-in without a session', async () => {
  const app = await renderPage('/onboarding', { isSignedIn: false });

  expect(app.getPathname()).toBe('/sign-in');
});
