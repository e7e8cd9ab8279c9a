import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CancelAppointmentScreen } from '@/components/appointments/CancelAppointmentScreen';

export default function CancelAppointmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CancelAppointmentScreen appointmentId={id} />;
}
