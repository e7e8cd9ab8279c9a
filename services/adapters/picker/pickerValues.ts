import moment from 'moment';

import type { DateTimePickerProps } from '../types';

type PickerMode = DateTimePickerProps['mode'];

const DEFAULT_MINUTE_INTERVAL = 5;

// Given only a maximum, Android's dialog clamps every date to 1970 or later.
const EARLIEST_DATE = '1900-01-01';

/**
 * Times are edited in UTC, which has no DST gap. Dates are edited at noon in the device's zone,
 * the only zone in which Android applies the bounds.
 */
export function toPickerDate(mode: PickerMode, value: string): Date {
  return mode === 'time'
    ? moment.utc(`2000-01-01T${value}`).toDate()
    : moment(`${value}T12:00`).toDate();
}

export function fromPickerDate(mode: PickerMode, date: Date): string {
  return mode === 'time'
    ? moment.utc(date).locale('en').format('HH:mm')
    : moment(date).locale('en').format('YYYY-MM-DD');
}

/** The nearest value within the bounds, which is what a native picker displays. */
export function clampPickerValue({ value, minimum, maximum }: DateTimePickerProps): string {
  if (minimum && value < minimum) {
    return minimum;
  }
  return maximum && value > maximum ? maximum : value;
}

type NativeModeProps =
  | { mode: 'time'; timeZoneName: string; minuteInterval: 1 | 5 | 15 }
  | { mode: 'date'; minimumDate: Date; maximumDate: Date | undefined };

export function getNativeModeProps({
  mode,
  minimum = EARLIEST_DATE,
  maximum,
  minuteInterval = DEFAULT_MINUTE_INTERVAL,
}: DateTimePickerProps): NativeModeProps {
  if (mode === 'time') {
    return { mode, timeZoneName: 'GMT', minuteInterval };
  }
  return {
    mode,
    minimumDate: toPickerDate(mode, minimum),
    maximumDate: maximum ? toPickerDate(mode, maximum) : undefined,
  };
}
