import { useState } from 'react';

import { useSessionManager } from '@/hooks/session/useSessionManager';
import { MANUAL_METHOD_NAMES, type ManualMethodName } from '@/utils/payments';

const PREFERENCE_KEY = 'payment-method';

/** Starts from the account's last choice on this phone. */
export function useManualMethod(): [ManualMethodName, (name: ManualMethodName) => void] {
  const sessionManager = useSessionManager();
  const [{ preferences }] = useState(() => sessionManager.getAccount());
  const [methodName, setMethodName] = useState(
    MANUAL_METHOD_NAMES.find((name) => name === preferences.get(PREFERENCE_KEY)) ?? 'cash',
  );

  function selectMethod(name: ManualMethodName): void {
    setMethodName(name);
    preferences
      .set(PREFERENCE_KEY, name)
      .catch((error: unknown) => console.warn('Failed to store the payment method', error));
  }

  return [methodName, selectMethod];
}
