import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EditExtraHoursScreen } from '@/components/availability/EditExtraHoursScreen';

export default function EditExtraHoursRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <EditExtraHoursScreen extraHoursId={id} />;
}
