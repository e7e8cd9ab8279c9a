import moment from 'moment-timezone';

export const PRACTICE_TIMEZONE = 'Europe/Paris';

/** The practice's local date `dayCount` days from today, as `YYYY-MM-DD`. */
export function getDateFromToday(dayCount: number) {
  return moment.tz(PRACTICE_TIMEZONE).add(dayCount, 'days').format('YYYY-MM-DD');
}

/** The date of `weekday` (0 is Monday) in the week after the one that holds tomorrow. */
export function getNextWeekDate(weekday: number) {
  return moment(getDateFromToday(8))
    .isoWeekday(weekday + 1)
    .format('YYYY-MM-DD');
}

/** The instant of a local `date` and `time` (`HH:MM`), formatted as the API returns it. */
export function toInstant(date: string, time: string) {
  return moment.tz(`${date}T${time}`, PRACTICE_TIMEZONE).utc().format();
}
