import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getNow } from '@/services/clock';

const TICK_INTERVAL_MS = 60_000;

/** The current time, refreshed each minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const updateNow = (): void => setNow(getNow());
    const timer = setInterval(updateNow, TICK_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return now;
}
