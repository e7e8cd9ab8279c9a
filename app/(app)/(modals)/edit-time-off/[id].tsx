import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditTimeOffScreen } from '@/components/availability/EditTimeOffScreen';

export default function EditTimeOffRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditTimeOffScreen timeOffId={id} />;
}
