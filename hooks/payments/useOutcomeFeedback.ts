import { notificationAsync, type NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';

/** The phone faces the client, so each state is also spoken, and an outcome is felt. */
export function useOutcomeFeedback(title: string, hapticType?: NotificationFeedbackType): void {
  useAnnouncement(title);
  useEffect(() => {
    if (hapticType) void notificationAsync(hapticType);
  }, [title, hapticType]);
}
