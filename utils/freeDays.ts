import {
  addDays,
  getElapsedDays,
  toMinuteOfDay,
  type Instant,
  type LocalDate,
} from '@/utils/dates';

/** The most days that one request for free days may cover. */
const MAX_RANGE_DAY_COUNT = 62;
/** Three rows of the slot grid. */
const MAX_UNGROUPED_SLOT_COUNT = 9;

const DAY_PARTS = [
  { dayPart: 'morning', startHour: 0, endHour: 12 },
  { dayPart: 'afternoon', startHour: 12, endHour: 18 },
  { dayPart: 'evening', startHour: 18, endHour: 24 },
] as const;

export interface FreeDay {
  date: LocalDate;
  slots: Instant[];
}

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface SlotGroup {
  /** Null when the day has too few slots to be split. */
  dayPart: (typeof DAY_PARTS)[number]['dayPart'] | null;
  slots: Instant[];
}

/** Consecutive ranges that cover `range`, each short enough for one request. */
export function splitDateRange({ from, to }: DateRange): DateRange[] {
  const rangeCount = Math.ceil((getElapsedDays(from, to) + 1) / MAX_RANGE_DAY_COUNT);
  return Array.from({ length: rangeCount }, (_, index) => ({
    from: addDays(from, index * MAX_RANGE_DAY_COUNT),
    to: index === rangeCount - 1 ? to : addDays(from, (index + 1) * MAX_RANGE_DAY_COUNT - 1),
  }));
}

/**
 * The first free date of the nearest earlier and later period (a week or a month) that has one.
 * `days` is ascending.
 */
export function findAdjacentPeriodDates(
  days: FreeDay[],
  date: LocalDate,
  getPeriodStart: (date: LocalDate) => LocalDate,
): { previousDate: LocalDate | undefined; nextDate: LocalDate | undefined } {
  const periodStarts = days.map((day) => getPeriodStart(day.date));
  const currentStart = getPeriodStart(date);
  const previousStart = periodStarts.filter((start) => start < currentStart).at(-1);
  return {
    previousDate: days.find((_, index) => periodStarts[index] === previousStart)?.date,
    nextDate: days[periodStarts.findIndex((start) => start > currentStart)]?.date,
  };
}

export function groupSlots(slots: Instant[], timezone: string): SlotGroup[] {
  if (slots.length <= MAX_UNGROUPED_SLOT_COUNT) return [{ dayPart: null, slots }];
  return DAY_PARTS.map(({ dayPart, startHour, endHour }) => ({
    dayPart,
    slots: slots.filter((slot) => {
      const hour = toMinuteOfDay(slot, timezone) / 60;
      return hour >= startHour && hour < endHour;
    }),
  })).filter((group) => group.slots.length > 0);
}

/** Whether the API error `code` means that another slot must be picked. */
export function isSlotRefusal(code: string | undefined): code is 'slot_taken' | 'slot_unavailable' {
  return code === 'slot_taken' || code === 'slot_unavailable';
}
