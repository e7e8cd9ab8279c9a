import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { Block } from '@/utils/agendaLayout';

/** The space left free around the blocks of a column, and between two of them, in points. */
const SPACING = {
  day: { left: 6, right: 10, horizontalGap: 4, verticalGap: 2 },
  week: { left: 1, right: 0, horizontalGap: 1, verticalGap: 1 },
} as const;

interface BlockFrame {
  /** Within the column, in points. */
  frame: { top: number; left: number; width: number; height: number };
  /** The frame's size at the default text size. */
  size: { width: number; height: number };
}

export function useBlockFrame(block: Pick<Block, 'start' | 'end' | 'left' | 'width'>): BlockFrame {
  const { view, columnWidth, minuteHeight, fontScale } = useGridContext();
  const { left, right, horizontalGap, verticalGap } = SPACING[view];
  const laneAreaWidth = columnWidth - left - right;
  const width = block.width * laneAreaWidth - horizontalGap;
  const height = (block.end - block.start) * minuteHeight - verticalGap;
  return {
    frame: {
      top: block.start * minuteHeight + verticalGap / 2,
      left: left + block.left * laneAreaWidth,
      width,
      height,
    },
    size: { width: width / fontScale, height: height / fontScale },
  };
}
