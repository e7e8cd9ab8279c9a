import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { useSeries } from '@/hooks/series/seriesQueries';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';

/** Describes an appointment's series and opens its extension. A series is not cached offline. */
export function SeriesRow({ seriesId }: { seriesId: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = usePracticeFormatter();
  const series = useSeries(seriesId).data;
  if (!series) return <Row icon="repeat" title={t('series.member')} />;
  return (
    <Row
      icon="repeat"
      title={t('series.interval', { count: series.interval_weeks })}
      subtitle={
        series.last_date
          ? t('series.until', { date: formatDate(series.last_date, 'shortWithYear') })
          : undefined
      }
      trailing={
        <Text variant="secondary" weight="semibold" color="primary-strong">
          {t('series.extension.action')}
        </Text>
      }
      onPress={() => router.push(`/extend-series/${seriesId}`)}
    />
  );
}
