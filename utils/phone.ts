import {
  AsYouType,
  isSupportedCountry,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';

/** E.164 for a number typed in international form or in the national form of `country`. */
export function parsePhoneNumber(text: string, country: string | null): string | null {
  const phoneNumber = parsePhoneNumberFromString(text, {
    defaultCountry: toCountryCode(country),
    extract: false,
  });
  return phoneNumber?.isPossible() ? phoneNumber.number : null;
}

/** The start of the E.164 form, for a number that may be incomplete. */
export function parsePhonePrefix(text: string, country: string | null): string | null {
  const formatter = new AsYouType(toCountryCode(country));
  formatter.input(text.replace(/[^\d+]/g, ''));
  return formatter.getNumberValue() ?? null;
}

/** National form for a number of `country`, international form for any other. */
export function formatPhoneNumber(e164: string, country: string | null): string {
  const phoneNumber = parsePhoneNumberFromString(e164);
  if (!phoneNumber) return e164;
  return phoneNumber.country === country
    ? phoneNumber.formatNational()
    : phoneNumber.formatInternational();
}

/** The input mask for the digits typed so far, since grouping depends on the number's prefix. */
export function getPhoneMask(text: string, country: string | null): (string | RegExp)[] {
  const formattedText = new AsYouType(toCountryCode(country)).input(text.replace(/[^\d+]/g, ''));
  // A trailing separator would come back after each backspace.
  const characters = Array.from(formattedText.replace(/[^\d+]+$/, ''));
  return characters.map((character) => (/[\d+]/.test(character) ? /[\d+]/ : character));
}

function toCountryCode(country: string | null): CountryCode | undefined {
  return country !== null && isSupportedCountry(country) ? country : undefined;
}
