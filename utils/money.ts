export const MAX_AMOUNT_CENTS = 2_000_000_000;

export type AmountError = 'invalid' | 'ambiguous' | 'tooLarge';
export type ParsedAmount = { cents: number } | { error: AmountError };

const UNGROUPED_AMOUNT = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED_AMOUNT = /^([1-9]\d{0,2}([.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

// ISO 4217, as on the server. `Intl` reports digits that differ between phones and releases.
const ZERO_DIGIT_CURRENCIES =
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' ');
const THREE_DIGIT_CURRENCIES = 'BHD IQD JOD KWD LYD OMR TND'.split(' ');

/** The number of decimals of `currency`: 2 for EUR, 0 for JPY, 3 for KWD. */
export function getCurrencyDigits(currency: string): number {
  if (ZERO_DIGIT_CURRENCIES.includes(currency)) return 0;
  return THREE_DIGIT_CURRENCIES.includes(currency) ? 3 : 2;
}

/** The editable text of an amount, which `parseAmount` reads back unchanged. */
export function formatAmountInput(cents: number, currency: string, locale: string): string {
  const digits = getCurrencyDigits(currency);
  const amount = cents / 10 ** digits;
  return Number.isInteger(amount)
    ? String(amount)
    : amount.toFixed(digits).replace('.', getDecimalSeparator(locale));
}

/** Reads a typed amount into the minor unit of `currency`, with either decimal separator. */
export function parseAmount(text: string, currency: string, locale: string): ParsedAmount {
  const digits = getCurrencyDigits(currency);
  const compactText = text.replace(/[\s'’]/g, '');
  const ungrouped = UNGROUPED_AMOUNT.exec(compactText);
  const grouped = GROUPED_AMOUNT.exec(compactText);

  // Text such as "1,200" matches both patterns: its separator may be decimal or grouping.
  if (ungrouped && grouped && digits > 0) {
    const isDecimal = digits === 3 && grouped[2] === getDecimalSeparator(locale);
    return isDecimal ? toCents(ungrouped[1], ungrouped[2], digits) : { error: 'ambiguous' };
  }
  if (grouped) return toCents(grouped[1]?.replace(/[.,]/g, ''), grouped[3], digits);
  if (ungrouped) return toCents(ungrouped[1], ungrouped[2], digits);
  return { error: 'invalid' };
}

function toCents(whole = '', fraction = '', digits: number): ParsedAmount {
  if (whole + fraction === '' || fraction.length > digits) return { error: 'invalid' };
  const cents = Number(whole + fraction.padEnd(digits, '0'));
  return cents > MAX_AMOUNT_CENTS ? { error: 'tooLarge' } : { cents };
}

function getDecimalSeparator(locale: string): string {
  return (1.5).toLocaleString(locale).charAt(1);
}
