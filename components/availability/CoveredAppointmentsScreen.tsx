import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { NotifyClientRow } from '@/components/appointments/NotifyClientSwitch';
import {
  CancellationSection,
  CancellationsScreen,
} from '@/components/availability/CancellationsScreen';
import { EditorLoader } from '@/components/form/EditorLoader';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useTimeOff } from '@/hooks/data/useAvailability';
import { useBulkCancellation } from '@/hooks/practice/useBulkCancellation';
import { useCoveredAppointments } from '@/hooks/practice/useCoveredAppointments';
import { useDateLabels } from '@/hooks/practice/useDateLabels';
import { navigateBack } from '@/services/navigation';
import type { TimeOff } from '@/types/models';

export function CoveredAppointmentsScreen({ timeOffId }: { timeOffId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <EditorLoader
      title={t('availability.covered.title')}
      query={useTimeOff()}
      select={(records) => records.find(({ id }) => id === timeOffId)}
    >
      {(timeOff) => <CoveredAppointments timeOff={timeOff} />}
    </EditorLoader>
  );
}

function CoveredAppointments({ timeOff }: { timeOff: TimeOff }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeOff } = useDateLabels();
  const query = useCoveredAppointments({ from: timeOff.starts_at, to: timeOff.ends_at });
  const { getNotice, cancelAll, isReady, cancellations } = useBulkCancellation(timeOff);

  const appointments = query.data ?? [];
  if (appointments.length === 0 && cancellations.length > 0) {
    return <CancellationsScreen cancellations={cancellations} />;
  }

  const footer = appointments.length > 0 && (
    <>
      <Button
        variant="danger"
        label={t('availability.covered.cancelAll')}
        isDisabled={!isReady}
        onPress={() => cancelAll(appointments)}
      />
      <Button variant="plain" label={t('availability.covered.keep')} onPress={navigateBack} />
    </>
  );
  return (
    <Screen header={<PageHeader title={t('availability.covered.title')} />} footer={footer}>
      <QueryContent query={query}>
        {() =>
          appointments.length === 0 ? (
            <StatusMessage icon="check" tone="success" title={t('availability.covered.none')}>
              <Button label={t('common.done')} onPress={navigateBack} />
            </StatusMessage>
          ) : (
            <>
              <View className="gap-1">
                <Text role="heading" aria-level={2} variant="subtitle">
                  {t('availability.covered.count', { count: appointments.length })}
                </Text>
                <Text color="muted">
                  {t('availability.covered.explanation', { period: formatTimeOff(timeOff) })}
                </Text>
              </View>
              {appointments.map((appointment) => {
                const { client, ...notice } = getNotice(appointment);
                return (
                  <RowGroup key={appointment.id}>
                    <AppointmentRow appointment={appointment} showsClient />
                    {client && <NotifyClientRow client={client} {...notice} />}
                  </RowGroup>
                );
              })}
              <CancellationSection
                title={t('availability.cancelled.toCall')}
                cancellations={cancellations.filter(({ isEmailed }) => !isEmailed)}
              />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
