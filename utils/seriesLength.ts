import { addDays, type LocalDate } from '@/utils/dates';

export const MAX_OCCURRENCE_COUNT = 52;
export const DEFAULT_OCCURRENCE_COUNT = 12;
export const INTERVAL_WEEKS = [1, 2, 3, 4] as const;

/** The length as it is entered. */
export type LengthInput = { mode: 'count'; text: string } | { mode: 'until'; date: LocalDate };
export type LengthError = 'invalidCount' | 'untilBeforeStart' | 'untilTooLate';

export interface Recurrence {
  firstDate: LocalDate;
  intervalWeeks: number;
}

export function getOccurrenceDate(
  { firstDate, intervalWeeks }: Recurrence,
  index: number,
): LocalDate {
  return addDays(firstDate, index * intervalWeeks * 7);
}

/** The last `until` that gives no more than `MAX_OCCURRENCE_COUNT` dates. */
export function getLatestUntil(recurrence: Recurrence): LocalDate {
  return addDays(getOccurrenceDate(recurrence, MAX_OCCURRENCE_COUNT), -1);
}

export function getLengthError(input: LengthInput, recurrence: Recurrence): LengthError | null {
  if (input.mode === 'count') {
    const count = Number(input.text);
    const isValid = Number.isInteger(count) && count >= 1 && count <= MAX_OCCURRENCE_COUNT;
    return isValid ? null : 'invalidCount';
  }
  if (input.date < recurrence.firstDate) return 'untilBeforeStart';
  return input.date > getLatestUntil(recurrence) ? 'untilTooLate' : null;
}
