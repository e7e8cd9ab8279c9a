import {
  getPeriodEnd,
  getPeriodIndex,
  getPeriodStart,
  isAgendaDate,
  moveToPeriod,
} from '@/utils/agendaPeriods';

test.each([
  ['day', '2027-03-28', '2027-03-28', '2027-03-28'],
  ['week', '2027-01-03', '2026-12-28', '2027-01-03'],
  ['week', '2019-05-08', '2019-05-06', '2019-05-12'],
  ['month', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['month', '2019-12-31', '2019-12-01', '2019-12-31'],
])('the %s of %s runs from %s to %s', (view, date, firstDate, lastDate) => {
  const index = getPeriodIndex(view, date);

  expect([getPeriodStart(view, index), getPeriodEnd(view, index)]).toEqual([firstDate, lastDate]);
});

test('moving 31 January to the next month gives its last day', () => {
  expect(moveToPeriod('month', '2027-01-31', getPeriodIndex('month', '2027-02-01'))).toBe(
    '2027-02-28',
  );
});

test.each([
  '',
  'today',
  '2027-13-01',
  '2027-02-30',
  '2027-01-00',
  '0001-01-01',
  '2027-01-12T10:00',
])('"%s" is not an agenda date', (text) => expect(isAgendaDate(text)).toBe(false));
