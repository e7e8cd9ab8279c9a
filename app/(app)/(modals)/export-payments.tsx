import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PaymentsExportScreen } from '@/components/dataExport/PaymentsExportScreen';

export default function PaymentsExportRoute(): ReactElement {
  const { month = '' } = useLocalSearchParams<{ month?: string }>();
  return <PaymentsExportScreen month={month} />;
}
