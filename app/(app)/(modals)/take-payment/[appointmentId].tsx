import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TakePaymentScreen } from '@/components/payments/TakePaymentScreen';

export default function TakePaymentRoute(): ReactElement {
  const { appointmentId } = useLocalSearchParams<{ appointmentId: string }>();
  return <TakePaymentScreen appointmentId={appointmentId} />;
}
