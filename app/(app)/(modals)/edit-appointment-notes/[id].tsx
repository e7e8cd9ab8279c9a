import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AppointmentNotesScreen } from '@/components/appointments/AppointmentNotesScreen';

export default function AppointmentNotesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AppointmentNotesScreen appointmentId={id} />;
}
