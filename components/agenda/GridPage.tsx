import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { DayColumn } from '@/components/agenda/DayColumn';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { GridDrag } from '@/hooks/agenda/useGridDrag';
import { usePeriodAppointments } from '@/hooks/agenda/usePeriodAppointments';
import { listGridDates } from '@/utils/agendaPeriods';
import type { LocalDate } from '@/utils/dates';

interface GridPageProps {
  periodIndex: number;
  today: LocalDate;
  drag: GridDrag;
}

export const GridPage = memo(function GridPage({
  periodIndex,
  today,
  drag,
}: GridPageProps): ReactElement {
  const { view } = useGridContext();
  const appointments = usePeriodAppointments(view, periodIndex).data;
  return (
    <View className="flex-row">
      {listGridDates(view, periodIndex).map((date, columnIndex) => (
        <DayColumn
          key={date}
          date={date}
          columnIndex={columnIndex}
          isToday={date === today}
          appointments={appointments}
          drag={drag}
        />
      ))}
    </View>
  );
});
