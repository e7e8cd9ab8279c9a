import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ReceiptDetailsScreen } from '@/components/payments/ReceiptDetailsScreen';
import type { ReceiptDelivery } from '@/hooks/payments/useReceipt';

export default function ReceiptDetailsRoute(): ReactElement {
  const { paymentId, delivery } = useLocalSearchParams<{
    paymentId?: string;
    delivery?: ReceiptDelivery;
  }>();
  return <ReceiptDetailsScreen paymentId={paymentId} delivery={delivery} />;
}
