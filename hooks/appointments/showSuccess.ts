import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { showToast } from '@/stores/toast';

export function showSuccess(message: string, onPress?: () => void): void {
  void notificationAsync(NotificationFeedbackType.Success);
  showToast({ tone: 'success', message, onPress });
}
