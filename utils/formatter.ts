import {
  addDays,
  toLocalDate,
  toLocalTime,
  type Instant,
  type LocalDate,
  type LocalTime,
} from '@/utils/dates';
import { getCurrencyDigits } from '@/utils/money';

const DATE_STYLES = {
  /** 14 Jan */
  short: { day: 'numeric', month: 'short' },
  /** 14 Jan 2027 */
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  /** Thu 14 Jan */
  medium: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Thu 14 Jan 2027 */
  mediumWithYear: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** Thursday 14 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** Thursday 14 January 2027 */
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthWithYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const REFERENCE_MONDAY = '2024-01-01';

export interface Formatter {
  locale: string;
  timezone: string;
  formatDate: (date: LocalDate, style: DateStyle) => string;
  /** The date on which `instant` falls in the formatter's timezone. */
  formatInstantDate: (instant: Instant, style: DateStyle) => string;
  /** `weekday` 0 is Monday. */
  formatWeekday: (weekday: number, style: 'weekday' | 'shortWeekday') => string;
  formatLocalTime: (time: LocalTime) => string;
  formatTime: (instant: Instant) => string;
  formatTimeRange: (startsAt: Instant, endsAt: Instant) => string;
  /** With all decimals: €60.00. */
  formatMoney: (cents: number, currency: string) => string;
  /** Without the decimals of a whole amount: €60, but €60.50. */
  formatPrice: (cents: number, currency: string) => string;
}

/**
 * moment-timezone converts instants to wall-clock values, and `Intl` only spells those out in UTC,
 * so the result does not depend on the device's timezone or on its timezone database.
 */
export function createFormatter(locale: string, timezone: string): Formatter {
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(locale, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getMoneyFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        maximumFractionDigits: getCurrencyDigits(currency),
      }),
  );
  const getWholeMoneyFormat = memoize(
    (currency: string) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 0,
        maximumFractionDigits: 0,
      }),
  );
  const getMinorUnitCount = memoize((currency: string) => 10 ** getCurrencyDigits(currency));
  const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: 'short', timeZone: 'UTC' });

  const formatDate = (date: LocalDate, style: DateStyle): string =>
    getDateFormat(style).format(new Date(`${date}T00:00:00Z`));
  const formatLocalTime = memoize((time: LocalTime) =>
    timeFormat.format(new Date(`${REFERENCE_MONDAY}T${time}:00Z`)),
  );
  const formatTime = (instant: Instant): string => formatLocalTime(toLocalTime(instant, timezone));

  return {
    locale,
    timezone,
    formatDate,
    formatLocalTime,
    formatTime,
    formatInstantDate: (instant, style) => formatDate(toLocalDate(instant, timezone), style),
    formatWeekday: (weekday, style) => formatDate(addDays(REFERENCE_MONDAY, weekday), style),
    formatTimeRange: (startsAt, endsAt) => `${formatTime(startsAt)} – ${formatTime(endsAt)}`,
    formatMoney: (cents, currency) =>
      getMoneyFormat(currency).format(cents / getMinorUnitCount(currency)),
    formatPrice: (cents, currency) => {
      const amount = cents / getMinorUnitCount(currency);
      const getFormat = Number.isInteger(amount) ? getWholeMoneyFormat : getMoneyFormat;
      return getFormat(currency).format(amount);
    },
  };
}

/** Building an `Intl` format costs far more than using one, above all on Hermes. */
function memoize<Key, Value>(compute: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? compute(key);
    values.set(key, value);
    return value;
  };
}
