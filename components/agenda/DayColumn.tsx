import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppointmentBlock } from '@/components/agenda/AppointmentBlock';
import { ClosedHours } from '@/components/agenda/ClosedHours';
import { ColumnSkeleton } from '@/components/agenda/ColumnSkeleton';
import { NowLine } from '@/components/agenda/NowLine';
import { SlotArea } from '@/components/agenda/SlotArea';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { GridDrag } from '@/hooks/agenda/useGridDrag';
import { useStableArray } from '@/hooks/useStableArray';
import type { Appointment } from '@/types/models';
import {
  filterDayAppointments,
  layOutBlocks,
  listFreeRanges,
  type Block,
} from '@/utils/agendaLayout';
import { MINUTES_PER_DAY, type LocalDate } from '@/utils/dates';
import { WHOLE_DAY, type MinuteRange } from '@/utils/minuteRanges';

interface DayColumnProps {
  date: LocalDate;
  columnIndex: number;
  isToday: boolean;
  /** Undefined while unknown. */
  appointments: Appointment[] | undefined;
  drag: GridDrag;
}

/** Picks its own day from `appointments`, so that an edit on another day draws nothing here. */
export function DayColumn({ appointments, ...props }: DayColumnProps): ReactElement {
  const { timezone } = useGridContext().formatter;
  const dayAppointments = useStableArray(
    appointments && filterDayAppointments(appointments, props.date, timezone),
  );
  return <DayTimeline {...props} appointments={dayAppointments} />;
}

const DayTimeline = memo(function DayTimeline({
  date,
  columnIndex,
  isToday,
  appointments,
  drag,
}: DayColumnProps): ReactElement {
  const { columnWidth, minuteHeight, schedule, formatter } = useGridContext();
  const blocks = layOutBlocks(appointments ?? [], date, formatter.timezone);
  const freeRanges = appointments && schedule ? listFreeRanges(blocks, date, schedule) : [];
  // Screen readers follow this order.
  const items = [...freeRanges, ...blocks].sort((first, second) => first.start - second.start);

  return (
    // A column that is not flattened is read to its end before the next one.
    <View
      collapsable={false}
      style={{ width: columnWidth, height: MINUTES_PER_DAY * minuteHeight }}
    >
      <ClosedHours date={date} />
      {columnIndex > 0 && <View className="absolute inset-y-0 left-0 w-px bg-border" />}
      {appointments ? (
        <SlotArea date={date} range={WHOLE_DAY} />
      ) : (
        <ColumnSkeleton columnIndex={columnIndex} />
      )}
      {items.map((item) =>
        isBlock(item) ? (
          <AppointmentBlock
            key={item.appointment.id}
            block={item}
            date={date}
            columnIndex={columnIndex}
            drag={drag}
          />
        ) : (
          <SlotArea key={item.start} date={date} range={item} isFree />
        ),
      )}
      {isToday && <NowLine />}
    </View>
  );
});

function isBlock(range: MinuteRange): range is Block {
  return 'appointment' in range;
}
