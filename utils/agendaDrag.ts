import {
  addDays,
  convertMinutesToTime,
  MINUTES_PER_DAY,
  toInstant,
  type Instant,
  type LocalDate,
} from '@/utils/dates';
import { SLOT_MINUTES } from '@/utils/minuteRanges';

/** Where an appointment starts on the grid. `minute` is negative on the day before the column. */
export interface GridPosition {
  columnIndex: number;
  minute: number;
}

export interface GridGeometry {
  minuteHeight: number;
  columnWidth: number;
  columnCount: number;
}

const EDGE_HEIGHT = 64;
/** In points per millisecond, reached at the edge itself. */
const MAX_SCROLL_SPEED = 0.6;
const MIN_SCROLL_TRANSLATION = 12;

/** The quarter hour and the column nearest to `origin` moved by `offset`, in points. */
export function snapToGrid(
  origin: GridPosition,
  offset: { x: number; y: number },
  { minuteHeight, columnWidth, columnCount }: GridGeometry,
): GridPosition {
  'worklet';
  const minuteOffset = offset.y / minuteHeight;
  const snappedMinute = Math.round((origin.minute + minuteOffset) / SLOT_MINUTES) * SLOT_MINUTES;
  const minMinute = Math.min(0, origin.minute);
  const columnIndex = origin.columnIndex + Math.round(offset.x / columnWidth);
  return {
    columnIndex: Math.max(0, Math.min(columnIndex, columnCount - 1)),
    // Lifting an appointment that starts at 09:10 must not move it.
    minute:
      Math.abs(minuteOffset) < SLOT_MINUTES / 2
        ? origin.minute
        : Math.max(minMinute, Math.min(snappedMinute, MINUTES_PER_DAY - SLOT_MINUTES)),
  };
}

/**
 * In points per millisecond, negative upwards. It is zero until the pointer has moved towards the
 * edge, so that lifting a block which is already there does not scroll.
 */
export function getEdgeScrollSpeed(
  pointerY: number,
  translationY: number,
  viewportHeight: number,
): number {
  'worklet';
  if (Math.abs(translationY) < MIN_SCROLL_TRANSLATION) return 0;
  const edgeDistance = translationY < 0 ? pointerY : viewportHeight - pointerY;
  const proximity = Math.max(0, Math.min(1 - edgeDistance / EDGE_HEIGHT, 1));
  return proximity === 0 ? 0 : Math.sign(translationY) * proximity * MAX_SCROLL_SPEED;
}

/** The instant at `position` on a grid whose first column is `firstDate`. */
export function convertPositionToInstant(
  { columnIndex, minute }: GridPosition,
  firstDate: LocalDate,
  timezone: string,
): Instant {
  const date = addDays(firstDate, columnIndex + Math.floor(minute / MINUTES_PER_DAY));
  return toInstant(date, convertMinutesToTime(minute), timezone);
}
