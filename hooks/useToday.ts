import { useCallback, useSyncExternalStore } from 'react';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import { subscribeToClock } from '@/hooks/useNow';
import { getNow } from '@/services/clock';
import { toLocalDate, type LocalDate } from '@/utils/dates';

/** Today in the signed-in practitioner's timezone. Causes a render only when the date changes. */
export function useToday(): LocalDate {
  const { timezone } = usePractitioner();
  const getToday = useCallback(() => toLocalDate(getNow(), timezone), [timezone]);
  return useSyncExternalStore(subscribeToClock, getToday);
}
