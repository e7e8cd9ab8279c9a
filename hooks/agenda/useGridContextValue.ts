import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { GRID_METRICS, MAX_COLUMN_FONT_SCALE, MAX_GRID_FONT_SCALE } from '@/constants/agenda';
import type { GridContextValue } from '@/hooks/agenda/useGridContext';
import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { useServices } from '@/hooks/data/useServices';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { GridView } from '@/utils/agendaPeriods';

export function useGridContextValue(view: GridView): GridContextValue {
  const { width, fontScale: systemFontScale } = useWindowDimensions();
  const formatter = usePracticeFormatter();
  const services = useServices().data;
  const schedule = useOpeningSchedule();

  return useMemo(() => {
    const { columnCount, hourHeight, gutterWidth } = GRID_METRICS[view];
    const maxFontScale = view === 'day' ? MAX_GRID_FONT_SCALE : MAX_COLUMN_FONT_SCALE;
    const fontScale = Math.max(1, Math.min(systemFontScale, maxFontScale));
    return {
      view,
      columnCount,
      columnWidth: (width - gutterWidth * fontScale) / columnCount,
      gutterWidth: gutterWidth * fontScale,
      minuteHeight: (hourHeight * fontScale) / 60,
      fontScale,
      formatter,
      services,
      schedule,
    };
  }, [view, width, systemFontScale, formatter, services, schedule]);
}
