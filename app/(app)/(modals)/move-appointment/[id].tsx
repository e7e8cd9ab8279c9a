import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MoveAppointmentScreen } from '@/components/appointments/MoveAppointmentScreen';

export default function MoveAppointmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <MoveAppointmentScreen appointmentId={id} />;
}
