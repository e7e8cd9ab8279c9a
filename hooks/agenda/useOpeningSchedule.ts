import { useMemo } from 'react';

import { useAvailability, useExtraHours, useTimeOff } from '@/hooks/data/useAvailability';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import type { OpeningSchedule } from '@/utils/openingHours';

/** Undefined until the weekly hours, the extra hours and the time off are all known. */
export function useOpeningSchedule(): OpeningSchedule | undefined {
  const { timezone } = usePractitioner();
  const rules = useAvailability().data;
  const extraHours = useExtraHours().data;
  const timeOff = useTimeOff().data;
  return useMemo(
    () => rules && extraHours && timeOff && { timezone, rules, extraHours, timeOff },
    [timezone, rules, extraHours, timeOff],
  );
}
