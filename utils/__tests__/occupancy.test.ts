import { buildAppointment, buildAvailabilityRule, buildTimeOff } from '@/test/factories';
import { findNextFreeTime, findOverlaps } from '@/utils/occupancy';

/** Tuesday, 14:30 to 15:30 in Paris. */
const RANGE = { from: '2027-01-12T13:30:00Z', to: '2027-01-12T14:30:00Z' };

function searchFreeTime({ timeOff = [], ...overrides }) {
  const rules = [1, 2].map((weekday) => buildAvailabilityRule({ weekday }));
  const schedule = { timezone: 'Europe/Paris', rules, extraHours: [], timeOff };
  return findNextFreeTime({
    range: RANGE,
    lastDate: '2027-01-13',
    appointments: [],
    schedule,
    ...overrides,
  });
}

test.each([
  ['booked', 1],
  ['completed', 1],
  ['cancelled', 0],
  ['no_show', 0],
])('a %s appointment gives %d overlap', (status, expectedCount) => {
  expect(findOverlaps([buildAppointment({ status })], RANGE)).toHaveLength(expectedCount);
});

test('an appointment that ends when the range starts is no overlap', () => {
  expect(findOverlaps([buildAppointment({ ends_at: RANGE.from })], RANGE)).toEqual([]);
});

test('an appointment does not overlap its own new time', () => {
  const appointment = buildAppointment();

  expect(findOverlaps([appointment], RANGE, appointment.id)).toEqual([]);
});

test('the next free time is the first quarter hour after the overlap', () => {
  const appointments = [buildAppointment({ ends_at: '2027-01-12T14:05:00Z' })];

  expect(searchFreeTime({ appointments })).toBe('2027-01-12T14:15:00.000Z');
});

test('the next free time is on a later day when the rest of the day is too short', () => {
  const appointments = [buildAppointment({ ends_at: '2027-01-12T16:15:00Z' })];

  expect(searchFreeTime({ appointments })).toBe('2027-01-13T08:00:00.000Z');
});

test('there is no next free time when time off lasts past the last date', () => {
  expect(searchFreeTime({ timeOff: [buildTimeOff({ starts_at: RANGE.from })] })).toBeNull();
});
