import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useFormatter } from '@/hooks/useFormatter';
import type { Formatter } from '@/utils/formatter';

/** The formatter for the signed-in practitioner's timezone. */
export function usePracticeFormatter(): Formatter {
  return useFormatter(usePractitioner().timezone);
}
