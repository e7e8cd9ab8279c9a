import { useMemo } from 'react';

import { usePractitioner } from '@/hooks/data/usePractitioner';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { getDatePattern } from '@/utils/birthDates';
import type { InputFormats } from '@/utils/clientForm';

export function useInputFormats(): InputFormats {
  const { country } = usePractitioner();
  const { locale } = usePracticeFormatter();
  return useMemo(() => ({ country, datePattern: getDatePattern(locale) }), [country, locale]);
}
