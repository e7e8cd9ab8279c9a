import { useTranslation } from 'react-i18next';

import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { LocalDate } from '@/utils/dates';

interface DaySummary {
  date: LocalDate;
  isToday: boolean;
  /** Undefined while unknown. */
  appointmentCount: number | undefined;
  isOff?: boolean;
}

/** What a screen reader says for a date: "Today, Tuesday 12 January, 6 appointments". */
export function useDayLabel(): (summary: DaySummary) => string {
  const { t } = useTranslation();
  const { formatDate } = usePracticeFormatter();
  return ({ date, isToday, appointmentCount, isOff }) =>
    [
      isToday && t('common.today'),
      formatDate(date, 'long'),
      appointmentCount && t('agenda.appointmentCount', { count: appointmentCount }),
      isOff && t('agenda.timeOff'),
    ]
      .filter(Boolean)
      .join(', ');
}
