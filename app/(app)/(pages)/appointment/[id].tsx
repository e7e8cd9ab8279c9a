import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppointmentDetailScreen } from '@/components/appointments/AppointmentDetailScreen';

export default function AppointmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AppointmentDetailScreen appointmentId={id} />;
}
