import { MINUTES_PER_DAY } from '@/utils/dates';

/** Wall-clock minutes since midnight, half-open. */
export interface MinuteRange {
  start: number;
  end: number;
}

export const WHOLE_DAY: MinuteRange = { start: 0, end: MINUTES_PER_DAY };

/** The step of the agenda grid. */
export const SLOT_MINUTES = 15;

/** The parts of `ranges` that none of `removedRanges` covers. */
export function subtractRanges(ranges: MinuteRange[], removedRanges: MinuteRange[]): MinuteRange[] {
  return removedRanges.reduce(
    (remainingRanges, removed) =>
      remainingRanges
        .flatMap(({ start, end }) => [
          { start, end: Math.min(end, removed.start) },
          { start: Math.max(start, removed.end), end },
        ])
        .filter(({ start, end }) => start < end),
    ranges,
  );
}

/** The rest of the day, earliest first. */
export function invertRanges(ranges: MinuteRange[]): MinuteRange[] {
  return subtractRanges([WHOLE_DAY], ranges);
}
