import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { NewAppointmentScreen } from '@/components/appointments/NewAppointmentScreen';

type RouteParameters = Partial<Record<'startsAt' | 'date' | 'clientId' | 'serviceId', string>>;

export default function NewAppointmentRoute(): ReactElement {
  return <NewAppointmentScreen {...useLocalSearchParams<RouteParameters>()} />;
}
