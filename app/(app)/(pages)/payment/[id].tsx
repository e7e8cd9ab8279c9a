import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaymentScreen } from '@/components/payments/PaymentScreen';

export default function PaymentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PaymentScreen paymentId={id} />;
}
