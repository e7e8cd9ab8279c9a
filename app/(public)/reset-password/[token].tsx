import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ResetPasswordScreen } from '@/components/booking/ResetPasswordScreen';

export default function ResetPasswordRoute(): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  return <ResetPasswordScreen token={token} />;
}
