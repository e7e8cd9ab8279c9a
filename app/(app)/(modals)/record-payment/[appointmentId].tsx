import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { RecordPaymentScreen } from '@/components/payments/RecordPaymentScreen';

export default function RecordPaymentRoute(): ReactElement {
  const { appointmentId, amountText } = useLocalSearchParams<{
    appointmentId: string;
    amountText?: string;
  }>();
  return <RecordPaymentScreen appointmentId={appointmentId} amountText={amountText} />;
}
