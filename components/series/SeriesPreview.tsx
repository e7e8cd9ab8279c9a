import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { LoadError } from '@/components/ui/LoadError';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useIsOffline } from '@/hooks/data/useSyncState';
import type { Occurrence, SeriesPlan } from '@/hooks/series/useSeriesPlan';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { joinDetails } from '@/utils/text';

/** The dates that will be saved, and the conflicting ones with a choice to skip each. */
export function SeriesPreview({ plan }: { plan: SeriesPlan }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTimeRange } = usePracticeFormatter();
  const { formatMediumDay, formatShortDay } = useDayFormatter();
  const isOffline = useIsOffline();
  const { preview, conflicts, keptOccurrences } = plan;

  if (isOffline)
    return <Notice tone="warning" icon="wifi-off" message={t('series.plan.needsConnection')} />;
  if (!preview.isEnabled) return null;
  if (preview.error) {
    return <LoadError error={preview.error} onRetry={preview.refetch} isInline />;
  }
  if (!preview.data) return <RowsSkeleton rowCount={1} />;

  function describeConflict({ appointments, time_off }: Occurrence): string {
    return joinDetails(
      ...appointments.map(
        (other) => `${other.client_name}, ${formatTimeRange(other.starts_at, other.ends_at)}`,
      ),
      ...time_off.map(({ label }) => label ?? t('agenda.timeOff')),
    );
  }

  const [first] = keptOccurrences;
  const last = keptOccurrences.at(-1);
  return (
    <>
      {first && last ? (
        <Notice
          icon="calendar"
          title={t('series.plan.summary', {
            count: keptOccurrences.length,
            firstDate: formatShortDay(first.starts_at),
            lastDate: formatShortDay(last.starts_at),
          })}
          message={conflicts.length === 0 ? t('series.plan.noConflicts') : undefined}
        />
      ) : (
        <Notice tone="error" message={t('series.plan.allSkipped')} />
      )}
      {conflicts.length > 0 && (
        <Section
          title={t('series.plan.conflictCount', { count: conflicts.length })}
          icon="alert-triangle"
        >
          <RowGroup>
            {conflicts.map((conflict) => (
              <ChoiceRow
                key={conflict.date}
                role="checkbox"
                title={t('series.plan.skipDate', { date: formatMediumDay(conflict.starts_at) })}
                subtitle={describeConflict(conflict)}
                isSelected={!keptOccurrences.includes(conflict)}
                onPress={() => plan.toggleSkip(conflict)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
