import { useDeviceToken } from '@/hooks/push/useDeviceToken';
import { useNotificationTaps } from '@/hooks/push/useNotificationTaps';

export function PushNotifications(): null {
  useDeviceToken();
  useNotificationTaps();
  return null;
}
