import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow } from '@/components/agenda/ActivityRow';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useUnseenAppointments } from '@/hooks/data/useAppointments';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import { navigateBack } from '@/services/navigation';
import { compareByStart } from '@/utils/appointmentFilter';

/** The online bookings, moves and cancellations that the practitioner has not seen yet. */
export function ActivityScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useUnseenAppointments();
  const markSeen = useAction(useWrites().markSeen);
  const appointments = [...(query.data ?? [])].sort(compareByStart);

  return (
    <Screen
      header={<PageHeader title={t('agenda.activity.title')} />}
      onRefresh={query.refetch}
      footer={
        appointments.length > 0 && (
          <Button
            icon="check"
            label={t('agenda.activity.markAllSeen')}
            isLoading={markSeen.isRunning}
            onPress={() => markSeen.run(appointments)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {() =>
          appointments.length > 0 ? (
            <>
              <Text variant="secondary" color="muted">
                {t('agenda.activity.intro')}
              </Text>
              <RowGroup>
                {appointments.map((appointment) => (
                  <ActivityRow key={appointment.id} appointment={appointment} />
                ))}
              </RowGroup>
            </>
          ) : (
            <StatusMessage
              title={t('agenda.activity.emptyTitle')}
              message={t('agenda.activity.emptyMessage')}
            >
              <Button label={t('agenda.activity.backToAgenda')} onPress={navigateBack} />
            </StatusMessage>
          )
        }
      </QueryContent>
    </Screen>
  );
}
