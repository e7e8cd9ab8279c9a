import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useToday } from '@/hooks/useToday';
import type { Client } from '@/types/models';
import { addDays, toLocalDate, type Instant, type LocalDate } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

/** Beyond this, a day and a month no longer make the year obvious. */
const MAX_DAYS_WITHOUT_YEAR = 180;

/** Returns a memoized function that describes a client's row, such as "Last visit yesterday". */
export function useClientSubtitle(): (client: Client) => string {
  const { t } = useTranslation();
  const { formatDate, timezone } = usePracticeFormatter();
  const today = useToday();

  return useMemo(() => {
    const yesterday = addDays(today, -1);
    const firstNearDate = addDays(today, -MAX_DAYS_WITHOUT_YEAR);
    const lastNearDate = addDays(today, MAX_DAYS_WITHOUT_YEAR);

    function formatVisitDate(date: LocalDate): string {
      const isNear = date >= firstNearDate && date <= lastNearDate;
      return formatDate(date, isNear ? 'short' : 'shortWithYear');
    }

    function describeLastVisit(instant: Instant): string {
      const date = toLocalDate(instant, timezone);
      if (date === today) return t('clients.visit.lastToday');
      if (date === yesterday) return t('clients.visit.lastYesterday');
      return t('clients.visit.lastOn', { date: formatVisitDate(date) });
    }

    function describeNextVisit(instant: Instant): string {
      const date = toLocalDate(instant, timezone);
      if (date === today) return t('clients.visit.nextToday');
      return t('clients.visit.nextOn', { date: formatVisitDate(date) });
    }

    function describeVisits({ last_visit_at, next_visit_at }: Client): string {
      if (last_visit_at) return describeLastVisit(last_visit_at);
      return joinDetails(
        t('clients.visit.none'),
        next_visit_at && describeNextVisit(next_visit_at),
      );
    }

    return (client) =>
      joinDetails(client.archived && t('clients.archivedMark'), describeVisits(client));
  }, [t, formatDate, timezone, today]);
}
