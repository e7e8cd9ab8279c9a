import {
  addMonths,
  convertEndTimeToMinutes,
  getMonthWeeks,
  getTimezoneCity,
  getWeekday,
  getWeekStart,
  toInstant,
  toLocalDate,
  toMinuteOfDay,
} from '@/utils/dates';

const PARIS = 'Europe/Paris';

test('an instant just after local midnight belongs to the local date', () => {
  expect(toLocalDate('2027-01-11T23:30:00Z', PARIS)).toBe('2027-01-12');
});

test.each(['2027-03-28T07:00:00Z', '2027-10-31T08:00:00Z'])(
  '09:00 is minute 540 on the DST day of %s',
  (instant) => {
    expect(toMinuteOfDay(instant, PARIS)).toBe(540);
  },
);

test('a time inside a DST gap moves forward', () => {
  expect(toInstant('2027-03-28', '02:30', PARIS)).toBe('2027-03-28T01:30:00.000Z');
});

test('a time inside a DST fold is its first occurrence', () => {
  expect(toInstant('2027-10-31', '02:30', PARIS)).toBe('2027-10-31T00:30:00.000Z');
});

test('an end time of 00:00 ends the day', () => {
  expect(convertEndTimeToMinutes('00:00')).toBe(1440);
});

test('weekday 0 is Monday', () => {
  expect(getWeekday('2027-01-11')).toBe(0);
});

test('a Sunday belongs to the week of the previous Monday', () => {
  expect(getWeekStart('2027-01-17')).toBe('2027-01-11');
});

test('adding a month clamps to the last day of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
});

test.each([
  ['2027-02-10', 4],
  ['2027-01-10', 5],
  ['2027-05-10', 6],
])('the month of %s spans %i weeks', (date, weekCount) => {
  expect(getMonthWeeks(date)).toHaveLength(weekCount);
});

test('a timezone is named after its city', () => {
  expect(getTimezoneCity('America/Argentina/Buenos_Aires')).toBe('Buenos Aires');
});
