import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentRow } from '@/components/appointments/AppointmentRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import type { useClientAppointments } from '@/hooks/data/useAppointments';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useNow } from '@/hooks/useNow';
import type { Appointment } from '@/types/models';
import { splitClientHistory } from '@/utils/clientHistory';

const INITIAL_ROW_COUNT = 4;
const PAGE_SIZE = 20;

interface ClientAppointmentsProps {
  query: ReturnType<typeof useClientAppointments>;
}

export function ClientAppointments({ query }: ClientAppointmentsProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { upcoming, past } = splitClientHistory(query.data ?? [], useNow());
  const isIncomplete = query.isPartial && (isOffline || query.hasFailed);

  return (
    <>
      {upcoming.length > 0 && (
        <AppointmentSection title={t('clients.detail.upcoming')} appointments={upcoming} />
      )}
      {past.length > 0 && (
        <AppointmentSection title={t('clients.detail.history')} appointments={past} />
      )}
      {!query.data?.length && !isIncomplete && (
        <Section title={t('clients.detail.appointments')}>
          {query.data ? (
            <Card className="p-4">
              <Text color="muted">{t('clients.detail.noAppointments')}</Text>
            </Card>
          ) : (
            <RowsSkeleton rowCount={2} />
          )}
        </Section>
      )}
      {isIncomplete && (
        <Notice
          icon="cloud-off"
          message={t('clients.detail.partialHistory')}
          action={
            isOffline ? undefined : { label: t('common.retry'), onPress: () => query.refetch() }
          }
        />
      )}
    </>
  );
}

interface AppointmentSectionProps {
  title: string;
  appointments: Appointment[];
}

function AppointmentSection({ title, appointments }: AppointmentSectionProps): ReactElement {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = appointments.length - shownCount;
  return (
    <Section title={title}>
      <RowGroup>
        {appointments.slice(0, shownCount).map((appointment) => (
          <AppointmentRow key={appointment.id} appointment={appointment} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={t('clients.detail.showMore', { hiddenCount })}
            onPress={() => setShownCount(shownCount + PAGE_SIZE)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
