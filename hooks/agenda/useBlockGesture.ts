import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useEffect, useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { GridDrag } from '@/hooks/agenda/useGridDrag';
import { setBlockMove, useAgendaStore } from '@/stores/agenda';
import { convertPositionToInstant, type GridPosition } from '@/utils/agendaDrag';
import type { Block } from '@/utils/agendaLayout';
import { addDays, type LocalDate } from '@/utils/dates';

const LONG_PRESS_MS = 350;

interface BlockLocation {
  block: Block;
  date: LocalDate;
  columnIndex: number;
}

/**
 * Lifts a booked appointment after a long press. A pointer that moves earlier fails the gesture and
 * leaves the touch to the scroll view or the pager; once it is active, it cancels both.
 */
export function useBlockGesture(
  { block, date, columnIndex }: BlockLocation,
  { target, startDrag, updateDrag, endDrag }: GridDrag,
): PanGesture {
  const { minuteHeight, formatter } = useGridContext();
  const { timezone } = formatter;
  const { appointment, originMinute, start } = block;

  // A change from another device can unmount the block in mid-drag, and no gesture event follows.
  useEffect(
    () => () => {
      const { move } = useAgendaStore.getState();
      if (move?.appointment.id === appointment.id && !move.isDropped) setBlockMove(null);
    },
    [appointment.id],
  );

  return useMemo(() => {
    const liftBlock = (): void => {
      void impactAsync(ImpactFeedbackStyle.Medium);
      setBlockMove({ appointment, isDropped: false, startsAt: appointment.starts_at });
    };
    const dropBlock = (position: GridPosition, isCompleted: boolean): void => {
      const isMoved = position.columnIndex !== columnIndex || position.minute !== originMinute;
      const startsAt = convertPositionToInstant(position, addDays(date, -columnIndex), timezone);
      setBlockMove(isCompleted && isMoved ? { appointment, isDropped: true, startsAt } : null);
    };
    return Gesture.Pan()
      .withTestId(`drag-${appointment.id}-${date}`)
      .enabled(appointment.status === 'booked')
      .maxPointers(1)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(({ y }) => {
        startDrag({ columnIndex, minute: originMinute }, start * minuteHeight + y);
        scheduleOnRN(liftBlock);
      })
      .onUpdate(({ translationX, translationY }) => updateDrag(translationX, translationY))
      .onEnd((_event, isCompleted) => {
        endDrag();
        scheduleOnRN(dropBlock, target.get(), isCompleted);
      });
  }, [
    appointment,
    originMinute,
    start,
    date,
    columnIndex,
    minuteHeight,
    timezone,
    target,
    startDrag,
    updateDrag,
    endDrag,
  ]);
}
