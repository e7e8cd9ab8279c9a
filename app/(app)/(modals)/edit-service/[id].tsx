import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditServiceScreen } from '@/components/services/EditServiceScreen';

export default function EditServiceRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditServiceScreen serviceId={id} />;
}
