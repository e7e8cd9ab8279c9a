import { useTranslation } from 'react-i18next';

import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useToday } from '@/hooks/useToday';
import type { Client } from '@/types/models';
import { getElapsedDays, toLocalDate, type Instant, type LocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** Beyond this, a day and a month no longer make the year obvious. */
const MAX_DAYS_WITHOUT_YEAR = 180;

/** "Last visit yesterday", or "No recorded visit · next on 13 Jan". */
export function useVisitSummary({ last_visit_at, next_visit_at }: Client): string {
  const { t } = useTranslation();
  const { formatDate, timezone } = usePracticeFormatter();
  const today = useToday();

  function formatVisitDate(date: LocalDate): string {
    const isNear = Math.abs(getElapsedDays(today, date)) <= MAX_DAYS_WITHOUT_YEAR;
    return formatDate(date, isNear ? 'short' : 'shortWithYear');
  }

  function describeLastVisit(instant: Instant): string {
    const date = toLocalDate(instant, timezone);
    if (date === today) return t('clients.visit.lastToday');
    if (getElapsedDays(date, today) === 1) return t('clients.visit.lastYesterday');
    return t('clients.visit.lastOn', { date: formatVisitDate(date) });
  }

  function describeNextVisit(instant: Instant): string {
    const date = toLocalDate(instant, timezone);
    if (date === today) return t('clients.visit.nextToday');
    return t('clients.visit.nextOn', { date: formatVisitDate(date) });
  }

  if (last_visit_at) return describeLastVisit(last_visit_at);
  return joinDetails(t('clients.visit.none'), next_visit_at && describeNextVisit(next_visit_at));
}
