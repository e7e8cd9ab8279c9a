import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResetRequestScreen } from '@/components/auth/ResetRequestScreen';

export default function ResetRequestRoute(): ReactElement {
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  return <ResetRequestScreen initialEmail={email} />;
}
