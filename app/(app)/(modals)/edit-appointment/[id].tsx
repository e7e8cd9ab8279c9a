import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditAppointmentScreen } from '@/components/appointments/EditAppointmentScreen';

export default function EditAppointmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditAppointmentScreen appointmentId={id} />;
}
