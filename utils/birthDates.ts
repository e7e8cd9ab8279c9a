import moment from 'moment';

import type { LocalDate } from '@/utils/dates';

export const MIN_BIRTH_DATE: LocalDate = '1900-01-01';

/** No part's digits occur in another part. */
const REFERENCE_DATE = new Date('2033-11-22T00:00:00Z');

/** The numeric date pattern of `locale`, such as `DD/MM/YYYY`. */
export function getDatePattern(locale: string): string {
  return new Intl.DateTimeFormat(locale, {
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
    timeZone: 'UTC',
    calendar: 'gregory',
  })
    .format(REFERENCE_DATE)
    .replace('2033', 'YYYY')
    .replace('11', 'MM')
    .replace('22', 'DD');
}

export function getDateMask(pattern: string): (string | RegExp)[] {
  return Array.from(pattern, (character) => (/[DMY]/.test(character) ? /\d/ : character));
}

export function formatTypedDate(date: LocalDate, pattern: string): string {
  return moment.utc(date).format(pattern);
}

/** Null unless `text` is a complete, real date from `MIN_BIRTH_DATE` on. */
export function parseTypedDate(text: string, pattern: string): LocalDate | null {
  const parsedDate = moment.utc(text, pattern, true);
  const date = parsedDate.format('YYYY-MM-DD');
  return parsedDate.isValid() && date >= MIN_BIRTH_DATE ? date : null;
}

export function getAge(birthDate: LocalDate, today: LocalDate): number {
  return moment.utc(today).diff(moment.utc(birthDate), 'years');
}
