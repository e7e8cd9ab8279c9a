import { getExportPeriod } from '@/utils/exportPeriods';

test.each([
  ['lastMonth', '2028-02-01', '2028-02-29'],
  ['thisMonth', '2028-03-01', '2028-03-31'],
  ['lastYear', '2027-01-01', '2027-12-31'],
  ['thisYear', '2028-01-01', '2028-03-31'],
])('%s is from %s to %s on 31 March 2028', (preset, from, to) => {
  expect(getExportPeriod(preset, '2028-03-31')).toEqual({ from, to });
});
