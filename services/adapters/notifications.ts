import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { BOOKINGS_CHANNEL_ID } from '@/constants/notifications';

import { toPermissionState } from './permissionState';
import type { NotificationsAdapter } from './types';

// No notification handler is set: in the foreground the event stream shows a toast instead.
export const deviceNotifications: NotificationsAdapter = {
  getPermission: async () => toPermissionState(await Notifications.getPermissionsAsync()),
  requestPermission: async () => toPermissionState(await Notifications.requestPermissionsAsync()),

  async configureChannel(channelName) {
    await Notifications.setNotificationChannelAsync(BOOKINGS_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  },

  async getPushRegistration() {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { token: String(data), platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse();
      listener(response.notification.request.content.data ?? {});
    }

    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) {
      reportTap(earlierResponse);
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
