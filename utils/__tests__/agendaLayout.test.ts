import fc from 'fast-check';

import { buildAppointment } from '@/test/factories';
import {
  countAppointmentsByDate,
  filterDayAppointments,
  getSlotAt,
  layOutBlocks,
} from '@/utils/agendaLayout';
import { addMinutes, convertMinutesToTime, toInstant } from '@/utils/dates';

const PARIS = 'Europe/Paris';
const DATE = '2027-01-12';

function buildAppointmentAt(time, durationMin, date = DATE) {
  const starts_at = toInstant(date, time, PARIS);
  return buildAppointment({ starts_at, ends_at: addMinutes(starts_at, durationMin) });
}

function listLanes(...appointments) {
  return layOutBlocks(appointments, DATE, PARIS).map(({ left, width }) => [left, width]);
}

test('appointments that only touch each take the full width', () => {
  expect(listLanes(buildAppointmentAt('09:00', 60), buildAppointmentAt('10:00', 60))).toEqual([
    [0, 1],
    [0, 1],
  ]);
});

test('a chain of overlaps reuses a lane', () => {
  const appointments = ['09:00', '09:30', '10:00'].map((time) => buildAppointmentAt(time, 60));

  expect(listLanes(...appointments)).toEqual([
    [0, 0.5],
    [0.5, 0.5],
    [0, 0.5],
  ]);
});

test('a block widens over the free lanes to its right', () => {
  const lanes = listLanes(
    buildAppointmentAt('09:00', 180),
    buildAppointmentAt('09:00', 60),
    buildAppointmentAt('09:00', 60),
    buildAppointmentAt('11:00', 60),
  );

  expect(lanes.at(-1)).toEqual([1 / 3, 2 / 3]);
});

test('a 5-minute appointment is drawn as a quarter hour', () => {
  expect(layOutBlocks([buildAppointmentAt('09:00', 5)], DATE, PARIS)).toMatchObject([
    { start: 540, end: 555 },
  ]);
});

test('an appointment across midnight is clipped to each day', () => {
  const appointments = [buildAppointmentAt('23:00', 120)];

  expect(layOutBlocks(appointments, DATE, PARIS)).toMatchObject([{ start: 1380, end: 1440 }]);
  expect(layOutBlocks(appointments, '2027-01-13', PARIS)).toMatchObject([
    { start: 0, end: 60, originMinute: -60 },
  ]);
});

test('an appointment that ends at midnight is not on the next day', () => {
  const appointments = [buildAppointmentAt('23:00', 60)];

  expect(filterDayAppointments(appointments, '2027-01-13', PARIS)).toEqual([]);
  expect([...countAppointmentsByDate(appointments, PARIS)]).toEqual([[DATE, 1]]);
});

test('a block across the skipped hour ends on the row of its end time', () => {
  const appointment = buildAppointmentAt('01:30', 60, '2027-03-28');

  expect(layOutBlocks([appointment], '2027-03-28', PARIS)).toMatchObject([{ start: 90, end: 210 }]);
});

test('a block whose end reads earlier than its start, in the repeated hour, stays visible', () => {
  const appointment = buildAppointmentAt('02:45', 30, '2027-10-31');

  expect(layOutBlocks([appointment], '2027-10-31', PARIS)).toMatchObject([
    { start: 165, end: 180 },
  ]);
});

test('no block covers another or leaves the day', () => {
  const period = fc.tuple(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: 5, max: 480 }));
  const property = fc.property(fc.array(period, { maxLength: 12 }), (periods) => {
    const appointments = periods.map(([minute, durationMin]) =>
      buildAppointmentAt(convertMinutesToTime(minute), durationMin),
    );
    const blocks = layOutBlocks(appointments, DATE, PARIS);
    const isCovering = (first, second) =>
      Math.min(first.end, second.end) > Math.max(first.start, second.start) &&
      Math.min(first.left + first.width, second.left + second.width) >
        Math.max(first.left, second.left) + 1e-9;

    expect(blocks).toHaveLength(periods.length);
    expect(
      blocks.filter((block) => blocks.some((other) => other !== block && isCovering(block, other))),
    ).toEqual([]);
    expect(blocks.filter(({ end, left, width }) => end > 1440 || left + width > 1 + 1e-9)).toEqual(
      [],
    );
  });

  fc.assert(property, { seed: 1, numRuns: 100 });
});

test.each([
  [0, 610],
  [19, 615],
  [500, 705],
])('minute %d of the range 10:10 to 12:00 is in the slot at minute %d', (offset, expected) => {
  expect(getSlotAt({ start: 610, end: 720 }, offset)).toBe(expected);
});
