import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/useAction';
import { useAdapters } from '@/hooks/useAdapters';
import { unlockApp, useLockStore } from '@/stores/lock';

interface DeviceUnlock {
  /** Null until it is known whether the device has biometrics or a passcode. */
  isAvailable: boolean | null;
  showPrompt: () => Promise<void>;
}

/** Unlocks with biometrics or the device passcode. An adapter failure leaves the password. */
export function useDeviceUnlock(): DeviceUnlock {
  const { t } = useTranslation();
  const { biometrics } = useAdapters();
  const isForeground = useLockStore((state) => state.isForeground);
  const [isAvailable, setIsAvailable] = useState<boolean | null>(null);
  const hasPromptedRef = useRef(false);

  const { run: showPrompt } = useAction(
    async () => {
      if (await biometrics.authenticate(t('lock.prompt'))) unlockApp();
    },
    () => setIsAvailable(false),
  );

  useEffect(() => {
    biometrics.isAvailable().then(setIsAvailable, () => setIsAvailable(false));
  }, [biometrics]);

  // The prompt itself takes the app out of the foreground, so one per return would loop.
  const showFirstPrompt = useEffectEvent(() => {
    if (hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    void showPrompt();
  });
  useEffect(() => {
    if (isAvailable && isForeground) showFirstPrompt();
  }, [isAvailable, isForeground]);

  return { isAvailable, showPrompt };
}
