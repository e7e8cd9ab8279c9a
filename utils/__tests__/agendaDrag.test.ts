import { convertPositionToInstant, getEdgeScrollSpeed, snapToGrid } from '@/utils/agendaDrag';

const GEOMETRY = { minuteHeight: 1, columnWidth: 50, columnCount: 7 };

test.each([
  ['snaps to the nearest quarter hour', 540, { x: 0, y: 38 }, [1, 585]],
  ['snaps to the nearest day', 540, { x: 80, y: 0 }, [3, 540]],
  ['stops at the first column and at 00:00', 540, { x: -500, y: -2000 }, [0, 0]],
  ['stops at the last column and at 23:45', 540, { x: 900, y: 2000 }, [6, 1425]],
  ['keeps 09:10 while the pointer rests', 550, { x: 2, y: 3 }, [1, 550]],
  ['lets a start on the day before stay on that day', -60, { x: 0, y: 30 }, [1, -30]],
])('snapToGrid %s', (_name, minute, offset, [columnIndex, expectedMinute]) => {
  expect(snapToGrid({ columnIndex: 1, minute }, offset, GEOMETRY)).toEqual({
    columnIndex,
    minute: expectedMinute,
  });
});

test.each([
  ['does not scroll in the middle', 300, 100, 0],
  ['scrolls up near the top', 20, -100, -1],
  ['scrolls down past the bottom', 650, 100, 1],
  ['does not scroll for a block that was just lifted at the edge', 590, 2, 0],
  ['does not scroll for a block that is leaving the edge', 570, -20, 0],
])('a drag %s', (_name, pointerY, translationY, expectedSign) => {
  expect(Math.sign(getEdgeScrollSpeed(pointerY, translationY, 600))).toBe(expectedSign);
});

test.each([
  ['2027-03-22', 5, 840, '2027-03-27T13:00:00.000Z'],
  ['2027-03-22', 6, 840, '2027-03-28T12:00:00.000Z'],
  ['2027-10-25', 6, 840, '2027-10-31T13:00:00.000Z'],
  ['2027-01-11', 2, -30, '2027-01-12T22:30:00.000Z'],
])('in Paris from %s, column %d at minute %d is %s', (firstDate, columnIndex, minute, expected) => {
  expect(convertPositionToInstant({ columnIndex, minute }, firstDate, 'Europe/Paris')).toBe(
    expected,
  );
});
