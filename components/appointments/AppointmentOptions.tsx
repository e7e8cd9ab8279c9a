import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderRow } from '@/components/appointments/ReminderRow';
import { SeriesRow } from '@/components/series/SeriesRow';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useBookAgain } from '@/hooks/appointments/useBookAgain';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useNow } from '@/hooks/useNow';
import type { Appointment, Client } from '@/types/models';
import { getReminderState } from '@/utils/reminderState';

interface AppointmentOptionsProps {
  appointment: Appointment;
  client: Client;
}

export function AppointmentOptions({
  appointment,
  client,
}: AppointmentOptionsProps): ReactElement | null {
  const { t } = useTranslation();
  const bookAgain = useBookAgain(appointment);
  const reminder = getReminderState(appointment, client, usePractitioner(), useNow());
  const rows = [
    reminder && <ReminderRow key="reminder" appointment={appointment} state={reminder} />,
    appointment.series_id && <SeriesRow key="series" seriesId={appointment.series_id} />,
    !client.email && !client.phone && (
      <Row
        key="contact"
        icon="user-plus"
        title={t('appointments.contact.add')}
        onPress={() => router.push(`/edit-client/${client.id}`)}
      />
    ),
    // With any other status, it is one of the action tiles.
    appointment.status === 'booked' && (
      <Row
        key="bookAgain"
        icon="plus-circle"
        title={t('appointments.action.bookAgain')}
        onPress={bookAgain}
      />
    ),
  ].filter(Boolean);
  return rows.length > 0 ? <RowGroup>{rows}</RowGroup> : null;
}
