import { listDayErrors, suggestNextRange } from '@/utils/weeklyHours';

function parseRange(text) {
  const [start_time, end_time] = text.split('-');
  return { start_time, end_time };
}

test.each([
  [
    ['09:00-12:00', '12:00-14:00'],
    [null, null],
  ],
  [['00:00-00:00'], [null]],
  [['09:00-09:00'], ['end_before_start']],
  [['22:00-01:00'], ['end_before_start']],
  [
    ['18:00-00:00', '23:00-23:30'],
    [null, 'overlapping_ranges'],
  ],
  [
    ['14:00-18:00', '09:00-14:05'],
    [null, 'overlapping_ranges'],
  ],
])('the errors of %j are %j', (ranges, expectedErrors) => {
  expect(listDayErrors(ranges.map(parseRange))).toEqual(expectedErrors);
});

test.each([
  ['09:00-12:00', '13:00-15:00'],
  ['09:00-22:00', '23:00-00:00'],
  ['09:00-23:30', '23:30-00:00'],
  ['09:00-00:00', '01:00-03:00'],
])('the range suggested after %s is %s', (range, expectedRange) => {
  expect(suggestNextRange([parseRange(range)])).toEqual(parseRange(expectedRange));
});

test('no range is suggested for a full day', () => {
  expect(suggestNextRange([parseRange('00:00-00:00')])).toBeNull();
});
