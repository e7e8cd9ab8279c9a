import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAdapters } from '@/hooks/useAdapters';
import { waitUntilUncovered } from '@/stores/lock';
import { useSessionStore } from '@/stores/session';

/** Opens the appointment of a tapped notification, once the app is unlocked. */
export function useNotificationTaps(): void {
  const { notifications } = useAdapters();

  useEffect(
    () =>
      notifications.subscribeToTaps(async ({ appointment_id: appointmentId }) => {
        if (typeof appointmentId !== 'string') return;
        await waitUntilUncovered();
        // Signing out also removes the lock.
        if (useSessionStore.getState().status !== 'signedIn') return;
        router.push({ pathname: '/appointment/[id]', params: { id: appointmentId } });
      }),
    [notifications],
  );
}
