import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useNow } from '@/hooks/useNow';
import { toLocalDate, type LocalDate } from '@/utils/dates';

/** Today in the signed-in practitioner's timezone. */
export function useToday(): LocalDate {
  return toLocalDate(useNow(), usePractitioner().timezone);
}
