import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { getNow } from '@/services/clock';

const TICK_INTERVAL_MS = 60_000;

/** Calls `onTick` each minute and on return to the foreground, until the result is called. */
export function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** The current time, refreshed each minute and on return to the foreground. */
export function useNow(): Date {
  const [now, setNow] = useState(getNow);
  useEffect(() => subscribeToClock(() => setNow(getNow())), []);
  return now;
}
