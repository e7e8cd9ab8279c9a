import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { GridText } from '@/components/agenda/GridText';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { shortenHour } from '@/utils/agendaLabels';
import { convertMinutesToTime } from '@/utils/dates';

const HOUR_MINUTES = Array.from({ length: 25 }, (_, hour) => hour * 60);
const ROW_HEIGHT = 32;

export const HourLines = memo(function HourLines(): ReactElement {
  const { minuteHeight, gutterWidth, formatter } = useGridContext();
  return (
    <View aria-hidden className="absolute inset-0">
      {HOUR_MINUTES.map((minute) => (
        <View
          key={minute}
          className="absolute inset-x-0 flex-row items-center"
          style={{ top: minute * minuteHeight - ROW_HEIGHT / 2, height: ROW_HEIGHT }}
        >
          <GridText color="muted" className="pr-2 text-right" style={{ width: gutterWidth }}>
            {shortenHour(formatter.formatLocalTime(convertMinutesToTime(minute)))}
          </GridText>
          <View className="h-px flex-1 bg-border" />
        </View>
      ))}
    </View>
  );
});
