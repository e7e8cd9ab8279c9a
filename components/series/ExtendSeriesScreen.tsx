import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotifyClientSwitch } from '@/components/appointments/NotifyClientSwitch';
import { SeriesLengthFields } from '@/components/series/SeriesLengthFields';
import { SeriesPreview } from '@/components/series/SeriesPreview';
import { SeriesSubmitButton } from '@/components/series/SeriesSubmitButton';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useAppointmentService } from '@/hooks/appointments/useAppointmentService';
import { useClientNotice } from '@/hooks/appointments/useClientNotice';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useSeries, type Series } from '@/hooks/series/seriesQueries';
import { useDeclineExtension } from '@/hooks/series/useDeclineExtension';
import { useSeriesPlan } from '@/hooks/series/useSeriesPlan';
import { useAction } from '@/hooks/useAction';
import { navigateBack } from '@/services/navigation';
import { describeError } from '@/translation/describeError';
import { toLocalDate } from '@/utils/dates';
import { getFullName } from '@/utils/text';

export function ExtendSeriesScreen({ seriesId }: { seriesId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLoader title={t('series.extension.title')} query={useSeries(seriesId)}>
      {(series) => <ExtensionForm series={series} />}
    </ModalLoader>
  );
}

function ExtensionForm({ series }: { series: Series }): ReactElement {
  const { t } = useTranslation();
  const { timezone } = usePractitioner();
  const { formatDayAndTime } = useDayFormatter();
  const service = useAppointmentService(series);
  const notice = useClientNotice(series.client_id);
  const decline = useDeclineExtension(navigateBack);
  const plan = useSeriesPlan({
    url: `/series/${series.id}/extension`,
    recurrence: {
      firstDate: toLocalDate(series.next_starts_at, timezone),
      intervalWeeks: series.interval_weeks,
    },
  });
  const [submitError, setSubmitError] = useState<string | null>(null);
  const { run: submit, isRunning: isSubmitting } = useAction(
    async () => {
      setSubmitError(null);
      await plan.save({ notify_client: notice.isOn });
      navigateBack();
    },
    (error) => setSubmitError(describeError(error)),
  );

  const clientName = notice.client ? getFullName(notice.client) : t('common.deletedClient');
  return (
    <ModalScreen
      title={t('series.extension.title')}
      footer={
        <>
          <SeriesSubmitButton form={{ submit, isSubmitting, submitError }} plan={plan} />
          {series.needs_extension && (
            <Button
              variant="plain"
              label={t('series.extension.decline')}
              isLoading={decline.isRunning}
              onPress={() => decline.run(series.id)}
            />
          )}
        </>
      }
    >
      <Text color="muted">{t('series.extension.message')}</Text>
      <RowGroup>
        <Row leading={<Avatar name={clientName} />} title={clientName} subtitle={service.name} />
        <Row
          icon="repeat"
          title={t('series.interval', { count: series.interval_weeks })}
          subtitle={t('series.extension.from', { date: formatDayAndTime(series.next_starts_at) })}
        />
      </RowGroup>
      <SeriesLengthFields plan={plan} />
      <SeriesPreview plan={plan} />
      <NotifyClientSwitch notice={notice} lastStartsAt={series.next_starts_at} />
    </ModalScreen>
  );
}
