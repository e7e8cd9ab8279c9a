import { getAge, getDatePattern, parseTypedDate } from '@/utils/birthDates';

test.each([
  ['en-GB', 'DD/MM/YYYY'],
  ['en-US', 'MM/DD/YYYY'],
  ['de-DE', 'DD.MM.YYYY'],
  ['fr-CA', 'YYYY-MM-DD'],
])('the pattern of %s is %s', (locale, expectedPattern) => {
  expect(getDatePattern(locale)).toBe(expectedPattern);
});

test('reads a date in the order of the pattern', () => {
  expect(parseTypedDate('03/04/1990', 'MM/DD/YYYY')).toBe('1990-03-04');
});

test.each(['', '03/04/19', '31/02/1990', '03/04/1899'])('refuses "%s"', (text) => {
  expect(parseTypedDate(text, 'DD/MM/YYYY')).toBeNull();
});

test('the age increases on the birthday', () => {
  expect(['2027-01-11', '2027-01-12'].map((today) => getAge('1990-01-12', today))).toEqual([
    36, 37,
  ]);
});
