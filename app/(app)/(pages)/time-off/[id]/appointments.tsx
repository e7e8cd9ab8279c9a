import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CoveredAppointmentsScreen } from '@/components/availability/CoveredAppointmentsScreen';

export default function CoveredAppointmentsRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CoveredAppointmentsScreen timeOffId={id} />;
}
