import * as Notifications from 'expo-notifications';

import { deviceNotifications } from '../notifications';

jest.mock('expo-notifications', () => {
  const getLastNotificationResponse = jest.fn(() => null);
  return {
    getLastNotificationResponse,
    clearLastNotificationResponse: () => getLastNotificationResponse.mockReturnValue(null),
    addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
    getPermissionsAsync: jest.fn(),
  };
});

test('the tap that launched the app is reported once', () => {
  const data = { appointment_id: 'a1' };
  jest
    .mocked(Notifications.getLastNotificationResponse)
    .mockReturnValue({ notification: { request: { content: { data } } } });
  const listener = jest.fn();

  deviceNotifications.subscribeToTaps(listener)();
  deviceNotifications.subscribeToTaps(listener)();

  expect(listener.mock.calls).toEqual([[data]]);
});

test.each([
  [{ granted: true, canAskAgain: false }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('the permission %j is %s', async (response, expectedState) => {
  jest.mocked(Notifications.getPermissionsAsync).mockResolvedValue(response);

  expect(await deviceNotifications.getPermission()).toBe(expectedState);
});
