import { getMonthStart } from '@/utils/dates';
import { findAdjacentPeriodDates, groupSlots, splitDateRange } from '@/utils/freeDays';

describe('splitDateRange', () => {
  test('keeps 62 days in one range', () => {
    const range = { from: '2027-03-01', to: '2027-05-01' };

    expect(splitDateRange(range)).toEqual([range]);
  });

  test('starts a second range on the 63rd day', () => {
    expect(splitDateRange({ from: '2027-03-01', to: '2027-05-02' })).toEqual([
      { from: '2027-03-01', to: '2027-05-01' },
      { from: '2027-05-02', to: '2027-05-02' },
    ]);
  });
});

describe('findAdjacentPeriodDates', () => {
  const dates = ['2027-01-12', '2027-01-28', '2027-03-03', '2027-03-09', '2027-04-20'];
  const days = dates.map((date) => ({ date, slots: [] }));

  test('finds the first free date of the nearest months that have one', () => {
    expect(findAdjacentPeriodDates(days, '2027-03-09', getMonthStart)).toEqual({
      previousDate: '2027-01-12',
      nextDate: '2027-04-20',
    });
  });

  test('finds nothing beyond the first and the last month', () => {
    expect(findAdjacentPeriodDates(days, '2027-01-28', getMonthStart).previousDate).toBeUndefined();
    expect(findAdjacentPeriodDates(days, '2027-04-20', getMonthStart).nextDate).toBeUndefined();
  });
});

describe('groupSlots', () => {
  const buildSlots = (utcHours) =>
    utcHours.map((hour) => new Date(Date.UTC(2027, 0, 14, hour)).toISOString());

  test('leaves nine slots in one group', () => {
    const slots = buildSlots([8, 9, 10, 11, 12, 13, 14, 15, 16]);

    expect(groupSlots(slots, 'Europe/Paris')).toEqual([{ dayPart: null, slots }]);
  });

  test('splits more slots at local noon and 18:00', () => {
    expect(groupSlots(buildSlots([8, 9, 10, 11, 12, 13, 14, 15, 16, 17]), 'Europe/Paris')).toEqual([
      { dayPart: 'morning', slots: buildSlots([8, 9, 10]) },
      { dayPart: 'afternoon', slots: buildSlots([11, 12, 13, 14, 15, 16]) },
      { dayPart: 'evening', slots: buildSlots([17]) },
    ]);
  });
});
