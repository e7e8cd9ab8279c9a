import { MINUTES_PER_DAY } from '@/utils/dates';

const MINUTES_PER_HOUR = 60;

/** The choices for each booking setting, in the unit of its field. */
export const BOOKING_RULES = {
  min_notice_min: { unitMinutes: 1, presets: [0, 30, 60, 120, 240, 720, 1440, 2880, 10080] },
  horizon_days: { unitMinutes: MINUTES_PER_DAY, presets: [7, 14, 30, 60, 90, 180, 365] },
  cancel_cutoff_h: { unitMinutes: MINUTES_PER_HOUR, presets: [0, 2, 6, 12, 24, 48, 72, 168] },
  buffer_min: { unitMinutes: 1, presets: [0, 5, 10, 15, 20, 30, 45, 60] },
  // The API refuses a lead time of 0, so 0 stands for null: no reminder.
  reminder_lead_h: { unitMinutes: MINUTES_PER_HOUR, presets: [0, 2, 4, 12, 24, 48, 72, 168] },
};

export type BookingRuleName = keyof typeof BOOKING_RULES;

/** The presets, and `currentValue` if it is none of them, in ascending order. */
export function listRuleChoices(name: BookingRuleName, currentValue: number): number[] {
  const choices = new Set([...BOOKING_RULES[name].presets, currentValue]);
  return [...choices].sort((first, second) => first - second);
}

/** The largest unit that divides `minutes`. Up to two days, people count in hours. */
export function toLargestUnit(minutes: number): {
  unit: 'minutes' | 'hours' | 'days';
  count: number;
} {
  if (minutes > 2 * MINUTES_PER_DAY && minutes % MINUTES_PER_DAY === 0) {
    return { unit: 'days', count: minutes / MINUTES_PER_DAY };
  }
  return minutes % MINUTES_PER_HOUR === 0
    ? { unit: 'hours', count: minutes / MINUTES_PER_HOUR }
    : { unit: 'minutes', count: minutes };
}
