import fc from 'fast-check';

import { formatAmountInput, MAX_AMOUNT_CENTS, parseAmount } from '@/utils/money';

test.each([
  ['60', 'EUR', 6000],
  ['60,50', 'EUR', 6050],
  ['60.5', 'EUR', 6050],
  ['1 200,00', 'EUR', 120000],
  ['1,200.00', 'EUR', 120000],
  ['1.200,00', 'EUR', 120000],
  ['6000', 'JPY', 6000],
  ['6,000', 'JPY', 6000],
  ['12.500', 'KWD', 12500],
  ['6000', 'HUF', 600000],
])('%s %s is %i in the minor unit', (text, currency, cents) => {
  expect(parseAmount(text, currency, 'en-GB')).toEqual({ cents });
});

test.each([
  ['1,200', 'EUR'],
  ['1.200', 'EUR'],
  ['12,500', 'KWD'],
])('%s %s is ambiguous', (text, currency) => {
  expect(parseAmount(text, currency, 'en-GB')).toEqual({ error: 'ambiguous' });
});

test.each([
  ['', 'EUR'],
  [',', 'EUR'],
  ['-5', 'EUR'],
  ['sixty', 'EUR'],
  ['1,2,3', 'EUR'],
  ['60.5', 'JPY'],
])('"%s" %s is invalid', (text, currency) => {
  expect(parseAmount(text, currency, 'en-GB')).toEqual({ error: 'invalid' });
});

test('an amount above the maximum is too large', () => {
  expect(parseAmount('20000000.01', 'EUR', 'en-GB')).toEqual({ error: 'tooLarge' });
});

test('a prefilled amount is read back unchanged', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
      fc.constantFrom('EUR', 'JPY', 'KWD'),
      fc.constantFrom('en-GB', 'fr-FR'),
      (cents, currency, locale) => {
        const text = formatAmountInput(cents, currency, locale);
        expect(parseAmount(text, currency, locale)).toEqual({ cents });
      },
    ),
    { seed: 1 },
  );
});
