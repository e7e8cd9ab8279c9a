import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ExtendSeriesScreen } from '@/components/series/ExtendSeriesScreen';

export default function ExtendSeriesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <ExtendSeriesScreen seriesId={id} />;
}
