import { useEffect, useState } from 'react';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useAdapters } from '@/hooks/useAdapters';
import { DeviceTokenRegistration } from '@/services/push/DeviceTokenRegistration';
import { useLockStore } from '@/stores/lock';
import { usePushStore } from '@/stores/push';

function reportRegistration(registration: Promise<unknown>): void {
  registration.then(
    () => usePushStore.setState({ hasRegistrationFailed: false }),
    () => usePushStore.setState({ hasRegistrationFailed: true }),
  );
}

/** Keeps this device registered while push is on and permitted. It never asks for permission. */
export function useDeviceToken(): void {
  const { notifications } = useAdapters();
  const { push_available: isAvailable, notify_by_push: isEnabled } = usePractitioner();
  const permission = usePushStore((state) => state.permission);
  const isForeground = useLockStore((state) => state.isForeground);
  const isOffline = useIsOffline();
  const [registration] = useState(() => new DeviceTokenRegistration(notifications));

  // The permission can change in the system settings while the app is in the background.
  useEffect(() => {
    if (!isAvailable || !isForeground) return;
    notifications.getPermission().then(
      (currentPermission) => usePushStore.setState({ permission: currentPermission }),
      () => usePushStore.setState({ hasRegistrationFailed: true }),
    );
  }, [notifications, isAvailable, isForeground]);

  useEffect(() => {
    if (permission === null || !isForeground || isOffline) return;
    const shouldRegister = isAvailable && isEnabled && permission === 'granted';
    reportRegistration(shouldRegister ? registration.register() : registration.unregister());
  }, [registration, isAvailable, isEnabled, permission, isForeground, isOffline]);

  useEffect(() => () => usePushStore.setState(usePushStore.getInitialState()), []);
}
