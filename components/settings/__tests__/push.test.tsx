import { screen } from '@testing-library/react-native';

import { createTestAdapters } from '@/test/adapters/createTestAdapters';
import { buildPractitioner } from '@/test/factories';
import { pressButton, pressControl } from '@/test/interactions';
import { renderPage } from '@/test/renderApp';
import { advanceTime, setAppState } from '@/test/testDevice';

const PUSH_SWITCH = /Notify my phone/;

async function renderSettings({ isPushAvailable = true, permission = '' } = {}) {
  const { notifications } = createTestAdapters();
  if (permission) notifications.getPermission.mockResolvedValue(permission);
  const app = await renderPage('/settings', {
    adapters: { notifications },
    data: {
      practitioner: buildPractitioner({ push_available: isPushAvailable, notify_by_push: true }),
    },
    routes: { '(app)/(pages)/appointment/[id]': () => null },
    configureServer(server) {
      server.on('POST', '/device-tokens', ({ body }) => [201, { id: 'token-id', ...body }]);
      server.on('DELETE', '/device-tokens/:id', () => [204]);
    },
  });
  const listRegistrations = () =>
    app.server.getRequests('POST', '/device-tokens').map(({ body }) => body.push_token);
  return { ...app, notifications, listRegistrations };
}

test('a server without push offers no switch and registers nothing', async () => {
  const app = await renderSettings({ isPushAvailable: false, permission: 'granted' });
  expect(screen.queryByRole('switch', { name: PUSH_SWITCH })).toBeNull();
  expect(app.listRegistrations()).toEqual([]);
});

test('permission is not requested at launch', async () => {
  const app = await renderSettings();
  expect(app.notifications.requestPermission).not.toHaveBeenCalled();
  expect(screen.getByRole('switch', { name: PUSH_SWITCH })).not.toBeChecked();
});

test('turning push on requests permission and registers the device', async () => {
  const app = await renderSettings();
  await pressControl('switch', PUSH_SWITCH);
  expect(screen.getByRole('switch', { name: PUSH_SWITCH })).toBeChecked();
  expect(app.listRegistrations()).toEqual(['push-token']);
});

test('turning push off saves the preference and removes the device token', async () => {
  const app = await renderSettings({ permission: 'granted' });
  await pressControl('switch', PUSH_SWITCH);
  expect(app.server.data.practitioner.notify_by_push).toBe(false);
  expect(app.server.getRequests('DELETE', '/device-tokens/token-id')).toHaveLength(1);
});

test('a return to the foreground registers only a changed token', async () => {
  const app = await renderSettings({ permission: 'granted' });
  await setAppState('background');
  await setAppState('active');
  app.notifications.getPushRegistration.mockResolvedValue({ token: 'rotated', platform: 'ios' });
  await setAppState('background');
  await setAppState('active');
  expect(app.listRegistrations()).toEqual(['push-token', 'rotated']);
});

test('a blocked permission leads to the system settings', async () => {
  const app = await renderSettings({ permission: 'blocked' });
  await pressButton('Open phone settings');
  expect(app.adapters.openSystemSettings).toHaveBeenCalled();
});

test('a failed registration is shown', async () => {
  const app = await renderSettings();
  app.notifications.getPushRegistration.mockRejectedValue(new Error('No push service'));
  await pressControl('switch', PUSH_SWITCH);
  expect(screen.getByText(/couldn’t be set up for notifications/)).toBeOnTheScreen();
});

test('a tapped notification opens its appointment', async () => {
  const app = await renderSettings({ permission: 'granted' });
  app.notifications.emitTap({ appointment_id: '1' });
  await advanceTime();
  expect(app.getPathname()).toBe('/appointment/1');
});
