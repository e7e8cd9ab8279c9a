import { notificationAsync, type NotificationFeedbackType } from 'expo-haptics';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** The phone faces the client, so each state is also spoken, and an outcome is felt. */
export function useOutcomeFeedback(title: string, hapticType?: NotificationFeedbackType): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
    if (hapticType) void notificationAsync(hapticType);
  }, [title, hapticType]);
}
