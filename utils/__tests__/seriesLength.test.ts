import { getLengthError } from '@/utils/seriesLength';

const recurrence = { firstDate: '2027-01-14', intervalWeeks: 1 };

test.each([
  ['1', null],
  ['52', null],
  ['53', 'invalidCount'],
  ['0', 'invalidCount'],
  ['', 'invalidCount'],
  ['2.5', 'invalidCount'],
])('the count %j gives %s', (text, expected) => {
  expect(getLengthError({ mode: 'count', text }, recurrence)).toBe(expected);
});

test.each([
  ['2027-01-13', 'untilBeforeStart'],
  ['2027-01-14', null],
  ['2028-01-12', null],
  ['2028-01-13', 'untilTooLate'],
])('the last date %s gives %s', (date, expected) => {
  expect(getLengthError({ mode: 'until', date }, recurrence)).toBe(expected);
});
