import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmailReceiptScreen } from '@/components/payments/EmailReceiptScreen';

export default function EmailReceiptRoute(): ReactElement {
  const { paymentId } = useLocalSearchParams<{ paymentId: string }>();
  return <EmailReceiptScreen paymentId={paymentId} />;
}
