import { buildAvailabilityRule, buildExtraHours, buildTimeOff } from '@/test/factories';
import { isDayOff, listOpenRanges, listWorkingRanges } from '@/utils/openingHours';

const WEDNESDAY = '2027-01-13';

function buildSchedule(overrides = {}) {
  const rules = [buildAvailabilityRule({ weekday: 2 })];
  return { timezone: 'Europe/Paris', rules, extraHours: [], timeOff: [], ...overrides };
}

test('extra hours merge with the weekly hours that they touch, up to midnight', () => {
  const extraHours = [buildExtraHours({ date: WEDNESDAY, start_time: '18:00', end_time: '00:00' })];

  expect(listOpenRanges(WEDNESDAY, buildSchedule({ extraHours }))).toEqual([
    { start: 540, end: 1440 },
  ]);
});

test('time off splits the working hours', () => {
  const timeOff = [buildTimeOff({ ends_at: '2027-01-13T14:00:00Z' })];

  expect(listWorkingRanges(WEDNESDAY, buildSchedule({ timeOff }))).toEqual([
    { start: 540, end: 840 },
    { start: 900, end: 1080 },
  ]);
});

test('an afternoon off is not a day off', () => {
  expect(isDayOff(WEDNESDAY, buildSchedule({ timeOff: [buildTimeOff()] }))).toBe(false);
});

test('a closed day is a day off only inside time off', () => {
  const timeOff = [buildTimeOff({ ends_at: '2027-01-17T23:00:00Z' })];

  expect(isDayOff('2027-01-17', buildSchedule({ timeOff }))).toBe(true);
  expect(isDayOff('2027-01-18', buildSchedule({ timeOff }))).toBe(false);
});
