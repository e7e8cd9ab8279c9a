import { getPeriodLabels, removeDayPeriod, shortenHour } from '@/utils/agendaLabels';
import { createFormatter } from '@/utils/formatter';

test.each([
  ['day', '2027-01-12', 'en-GB', 'January', 'Tuesday 12'],
  ['day', '2027-01-12', 'fr-FR', 'Janvier', 'Mardi 12'],
  ['day', '2028-01-12', 'en-GB', 'Jan 2028', 'Wednesday 12'],
  ['week', '2027-04-01', 'en-GB', 'Mar – Apr', '29 – 4'],
  ['month', '2028-01-12', 'en-GB', 'January', '2028'],
])('the %s of %s in %s is headed "%s", "%s"', (view, date, locale, title, detail) => {
  const input = { view, date, today: '2027-01-12', isNarrow: false };

  expect(getPeriodLabels(input, createFormatter(locale, 'Europe/Paris'))).toEqual({
    title,
    detail,
  });
});

test.each([
  ['10:00 AM', '10 AM'],
  ['10:00 a. m.', '10 a. m.'],
  ['10:00', '10:00'],
])('the hour "%s" is shortened to "%s"', (time, expected) => {
  expect(shortenHour(time)).toBe(expected);
});

test('removeDayPeriod also removes a narrow no-break space', () => {
  expect(removeDayPeriod('2:15\u202fPM')).toBe('2:15');
});
