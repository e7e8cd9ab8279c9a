import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PaymentBadge } from '@/components/appointments/PaymentBadge';
import { StatusBadge } from '@/components/appointments/StatusBadge';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { Row } from '@/components/ui/Row';
import { useAppointmentService } from '@/hooks/appointments/useAppointmentService';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import type { Appointment } from '@/types/models';
import { occupiesTime } from '@/utils/occupancy';
import { capitalize, joinDetails } from '@/utils/text';

interface AppointmentRowProps {
  appointment: Appointment;
  /** Leads with the client's name, for a list that mixes clients. */
  showsClient?: boolean;
}

/** A list row that opens the appointment. */
export function AppointmentRow({
  appointment,
  showsClient = false,
}: AppointmentRowProps): ReactElement {
  const service = useAppointmentService(appointment);
  const start = capitalize(useDayFormatter().formatDayAndTime(appointment.starts_at));
  return (
    <Row
      leading={<View className="h-9 w-1 rounded-full" style={{ backgroundColor: service.color }} />}
      title={showsClient ? appointment.client_name : start}
      subtitle={joinDetails(showsClient && start, service.name)}
      trailing={
        <View className="items-end gap-1">
          {occupiesTime(appointment) ? (
            <PaymentBadge state={appointment.payment_state} />
          ) : (
            <StatusBadge status={appointment.status} />
          )}
          <PendingBadge recordId={appointment.id} />
        </View>
      }
      onPress={() => router.push(`/appointment/${appointment.id}`)}
    />
  );
}
