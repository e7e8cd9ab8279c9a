import { formatWithMask } from 'react-native-mask-input';

import { formatPhoneNumber, getPhoneMask, parsePhoneNumber } from '@/utils/phone';

test.each(['06 39 98 00 01', '+33 6 39 98 00 01', '0033639980001'])(
  '%s is converted to E.164',
  (text) => {
    expect(parsePhoneNumber(text, 'FR')).toBe('+33639980001');
  },
);

test('a number with too few digits is rejected', () => {
  expect(parsePhoneNumber('06 39', 'FR')).toBeNull();
});

test('a foreign number is shown with its country code', () => {
  expect(formatPhoneNumber('+33639980001', 'BE')).toBe('+33 6 39 98 00 01');
});

test.each([
  ['0639980001', 'FR', '06 39 98 00 01'],
  ['+33639980001', 'FR', '+33 6 39 98 00 01'],
  ['2025550123', 'US', '(202) 555-0123'],
  ['(202', 'US', '(202'],
])('the mask turns %s in %s into %s', (text, country, expected) => {
  expect(formatWithMask({ text, mask: getPhoneMask(text, country) }).masked).toBe(expected);
});
