import { screen } from '@testing-library/react-native';

import { TEST_PASSWORD } from '@/test/fakeApi/FakeApi';
import { fillFields, pressButton } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime } from '@/test/testDevice';

const EMAIL = 'anna@example.com';

function renderSignedOut(url: string) {
  return renderPage(url, { isSignedIn: false, routes: { onboarding: () => null } });
}

describe('sign-in', () => {
  test('opens the agenda without the lock', async () => {
    const app = await renderSignedOut('/sign-in');
    fillFields({ 'Email address': EMAIL, Password: TEST_PASSWORD });
    await pressButton('Sign in');
    expect(app.getPathname()).toBe('/agenda');
    expect(app.adapters.biometrics.authenticate).not.toHaveBeenCalled();
  });

  test('shows a wrong password and keeps the input', async () => {
    await renderSignedOut('/sign-in');
    fillFields({ 'Email address': EMAIL, Password: 'wrong' });
    await pressButton('Sign in');
    expect(screen.getByText('The email address or password is incorrect.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  test('says when the server is unreachable', async () => {
    const app = await renderSignedOut('/sign-in');
    await app.setOffline(true);
    fillFields({ 'Email address': EMAIL, Password: TEST_PASSWORD });
    await pressButton('Sign in');
    expect(screen.getByText(/can’t be reached/)).toBeOnTheScreen();
  });

  test('says when the session has expired', async () => {
    const app = await renderPage('/practice');
    app.server.revokeSession();
    await advanceTime(5000);
    expect(screen.getByText('Your session has ended')).toBeOnTheScreen();
  });
});

describe('sign-up', () => {
  test('leads to onboarding', async () => {
    const app = await renderSignedOut('/sign-up');
    fillFields({ 'Email address': EMAIL, Password: TEST_PASSWORD });
    await pressButton('Create account');
    expect(app.getPathname()).toBe('/onboarding');
  });

  test('refuses a short password without a request', async () => {
    const app = await renderSignedOut('/sign-up');
    fillFields({ 'Email address': EMAIL, Password: 'short' });
    await pressButton('Create account');
    expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
    expect(app.server.getRequests('POST', '/auth/signup')).toEqual([]);
  });

  test('shows that the email is taken', async () => {
    const app = await renderSignedOut('/sign-up');
    app.server.fail('POST', '/auth/signup', 409, 'email_taken');
    fillFields({ 'Email address': EMAIL, Password: TEST_PASSWORD });
    await pressButton('Create account');
    expect(screen.getByText('An account already uses this email address.')).toBeOnTheScreen();
  });

  test('says when to try again after the rate limit', async () => {
    const app = await renderSignedOut('/sign-up');
    app.server.fail('POST', '/auth/signup', 429, 'signup_rate_limited');
    fillFields({ 'Email address': EMAIL, Password: TEST_PASSWORD });
    await pressButton('Create account');
    expect(screen.getByText(/from this network\. Try again in an hour/)).toBeOnTheScreen();
  });
});

test('a password reset is requested for the email typed at sign-in', async () => {
  const app = await renderSignedOut('/sign-in');
  app.server.on('POST', '/auth/reset', () => [202]);
  fillFields({ 'Email address': 'anna+work@example.com' });
  await pressButton('Forgot your password?');
  await pressButton('Send the link');
  expect(app.server.getRequests('POST', '/auth/reset')[0].body).toEqual({
    email: 'anna+work@example.com',
    language: 'en',
  });
  expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
});
