import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useGridContext } from '@/hooks/agenda/useGridContext';
import { useNow } from '@/hooks/useNow';
import { toMinuteOfDay } from '@/utils/dates';

const DOT_SIZE = 9;

export function NowLine(): ReactElement {
  const { minuteHeight, formatter } = useGridContext();
  const top = toMinuteOfDay(useNow(), formatter.timezone) * minuteHeight - DOT_SIZE / 2;
  return (
    <View
      testID="now-line"
      className="absolute inset-x-0 flex-row items-center"
      style={{ top, pointerEvents: 'none' }}
    >
      <View className="rounded-full bg-danger" style={{ width: DOT_SIZE, height: DOT_SIZE }} />
      <View className="h-0.5 flex-1 bg-danger" />
    </View>
  );
}
