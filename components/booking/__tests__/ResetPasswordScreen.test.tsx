import { fireEvent, screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@/test/fakeApi/types';
import { pressControl, renderSite } from '@/test/renderSite';

const CONFIRM_PATH = '/auth/reset/confirm';
const PASSWORD = 'a long password';

async function submitPassword(password, response = [204]) {
  const { server } = await renderSite({ url: '/reset-password/token' });
  server.on('POST', CONFIRM_PATH, () => response);
  fireEvent.changeText(screen.getByLabelText('New password'), password);
  await pressControl('button', 'Save password');
  return server.getRequests('POST', CONFIRM_PATH);
}

test('saves the password with the token of the link', async () => {
  const requests = await submitPassword(PASSWORD);

  expect(requests).toMatchObject([{ body: { token: 'token', password: PASSWORD } }]);
  expect(screen.getByText('Password changed')).toBeVisible();
});

test('refuses a short password', async () => {
  const requests = await submitPassword('short');

  expect(requests).toEqual([]);
  expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
});

test('an expired link says how to get a new one', async () => {
  await submitPassword(PASSWORD, buildErrorResponse(400, 'invalid_reset_token'));

  expect(screen.getByText(/Ask for a new one in the app/)).toBeVisible();
});

test('a server failure keeps the password', async () => {
  await submitPassword(PASSWORD, buildErrorResponse(503, 'service_unavailable'));

  expect(screen.getByText(/briefly unavailable/)).toBeVisible();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(PASSWORD);
});
