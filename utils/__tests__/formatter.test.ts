import { createFormatter } from '@/utils/formatter';

const formatter = createFormatter('en-GB', 'Asia/Tokyo');

test('a time is shown in the timezone of the formatter', () => {
  expect(formatter.formatTime('2027-01-12T00:00:00Z')).toBe('09:00');
});

test('a date follows the locale', () => {
  expect(createFormatter('fr-FR', 'UTC').formatDate('2027-01-14', 'long')).toBe('jeudi 14 janvier');
});

test.each([
  ['EUR', '€60.00'],
  ['JPY', 'JP¥6,000'],
  ['KWD', 'KWD\u00a06.000'],
])('6000 in the minor unit of %s is %s', (currency, expected) => {
  expect(formatter.formatMoney(6000, currency)).toBe(expected);
});

test.each([
  [6000, '€60'],
  [6050, '€60.50'],
])('a price of %i is %s', (cents, expected) => {
  expect(formatter.formatPrice(cents, 'EUR')).toBe(expected);
});
