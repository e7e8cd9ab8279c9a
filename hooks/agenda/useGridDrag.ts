import { useCallback, useEffect, useMemo } from 'react';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';

import { GRID_BOTTOM_PADDING, GRID_TOP_PADDING } from '@/constants/agenda';
import { TAB_BAR_OVERLAP } from '@/constants/navigation';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { GridViewport } from '@/hooks/agenda/useGridScroll';
import { useAgendaStore } from '@/stores/agenda';
import { getEdgeScrollSpeed, snapToGrid, type GridPosition } from '@/utils/agendaDrag';
import { MINUTES_PER_DAY } from '@/utils/dates';

interface DragSession {
  origin: GridPosition;
  startScrollOffset: number;
  /** From the top of the viewport. */
  startPointerY: number;
  translationX: number;
  translationY: number;
}

/** The functions are worklets. */
export interface GridDrag {
  /** The snapped position of the dragged block. It keeps its value after the drop. */
  target: SharedValue<GridPosition>;
  /** `pointerY` is measured from 00:00. */
  startDrag: (origin: GridPosition, pointerY: number) => void;
  updateDrag: (translationX: number, translationY: number) => void;
  endDrag: () => void;
}

/** Snaps the dragged block and scrolls the grid at its edges, on the UI thread. */
export function useGridDrag({ scrollRef, offset, height }: GridViewport): GridDrag {
  const { minuteHeight, columnWidth, columnCount } = useGridContext();
  const isDragging = useAgendaStore((state) => state.move?.isDropped === false);
  const session = useSharedValue<DragSession | null>(null);
  const target = useSharedValue<GridPosition>({ columnIndex: 0, minute: 0 });

  const updateTarget = useCallback(
    ({ origin, translationX, translationY, startScrollOffset }: DragSession) => {
      'worklet';
      const position = snapToGrid(
        origin,
        { x: translationX, y: translationY + offset.get() - startScrollOffset },
        { minuteHeight, columnWidth, columnCount },
      );
      const { columnIndex, minute } = target.get();
      if (position.columnIndex !== columnIndex || position.minute !== minute) target.set(position);
    },
    [minuteHeight, columnWidth, columnCount, offset, target],
  );

  const scrollAtEdge = useCallback(
    ({ timeSincePreviousFrame }: FrameInfo) => {
      'worklet';
      const current = session.get();
      if (!current || !timeSincePreviousFrame) return;
      const { startPointerY, translationY } = current;
      const speed = getEdgeScrollSpeed(startPointerY + translationY, translationY, height.get());
      if (speed === 0) return;
      const contentHeight = GRID_TOP_PADDING + MINUTES_PER_DAY * minuteHeight + GRID_BOTTOM_PADDING;
      const maxOffset = contentHeight - height.get() - TAB_BAR_OVERLAP;
      offset.set(Math.max(0, Math.min(offset.get() + speed * timeSincePreviousFrame, maxOffset)));
      scrollTo(scrollRef, 0, offset.get(), false);
      updateTarget(current);
    },
    [session, height, minuteHeight, offset, scrollRef, updateTarget],
  );
  const frameCallback = useFrameCallback(scrollAtEdge, false);
  useEffect(() => frameCallback.setActive(isDragging), [frameCallback, isDragging]);

  return useMemo(
    () => ({
      target,
      startDrag: (origin, pointerY) => {
        'worklet';
        target.set(origin);
        session.set({
          origin,
          startScrollOffset: offset.get(),
          startPointerY: GRID_TOP_PADDING + pointerY - offset.get(),
          translationX: 0,
          translationY: 0,
        });
      },
      updateDrag: (translationX, translationY) => {
        'worklet';
        const previous = session.get();
        if (!previous) return;
        const current = { ...previous, translationX, translationY };
        session.set(current);
        updateTarget(current);
      },
      endDrag: () => {
        'worklet';
        session.set(null);
      },
    }),
    [offset, session, target, updateTarget],
  );
}
