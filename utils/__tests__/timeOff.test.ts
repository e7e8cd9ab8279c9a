import { buildTimeOff } from '@/test/factories';
import { toTimeOffInput, toTimeOffRange } from '@/utils/timeOff';

const TIMEZONE = 'Europe/Paris';

test.each([
  ['one day', '2027-01-12T23:00:00.000Z', '2027-01-13T23:00:00.000Z', 'days'],
  ['a day of 25 hours', '2027-10-30T22:00:00.000Z', '2027-10-31T23:00:00.000Z', 'days'],
  ['an evening until midnight', '2027-01-13T17:00:00.000Z', '2027-01-13T23:00:00.000Z', 'hours'],
  ['hours over several dates', '2027-01-15T13:00:00.000Z', '2027-01-18T08:00:00.000Z', 'hours'],
])('the editor keeps the bounds of %s', (_name, starts_at, ends_at, expectedExtent) => {
  const input = toTimeOffInput(buildTimeOff({ starts_at, ends_at }), TIMEZONE);

  expect(input.extent).toBe(expectedExtent);
  expect(toTimeOffRange(input, TIMEZONE)).toEqual({ from: starts_at, to: ends_at });
});
