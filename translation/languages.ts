import { getLocales } from 'expo-localization';

/** `defaultLocale` formats dates and money when the device is set to another language. */
export const LANGUAGES = {
  en: { name: 'English', defaultLocale: 'en-GB' },
  fr: { name: 'Français', defaultLocale: 'fr-FR' },
  es: { name: 'Español', defaultLocale: 'es-ES' },
  de: { name: 'Deutsch', defaultLocale: 'de-DE' },
  pt: { name: 'Português', defaultLocale: 'pt-PT' },
} as const;

export type LanguageCode = keyof typeof LANGUAGES;

const FALLBACK_LANGUAGE = 'en';

function isLanguageCode(code: string | null): code is LanguageCode {
  return code !== null && code in LANGUAGES;
}

export function resolveLanguage(code: string): LanguageCode {
  return isLanguageCode(code) ? code : FALLBACK_LANGUAGE;
}

/** The first of the device's preferred languages that has a translation. */
export function getDeviceLanguage(): LanguageCode {
  const codes = getLocales().map((locale) => locale.languageCode);
  return codes.find(isLanguageCode) ?? FALLBACK_LANGUAGE;
}

export function getFormatLocale(language: LanguageCode): string {
  const deviceLocale = getLocales().find((locale) => locale.languageCode === language);
  return deviceLocale?.languageTag ?? LANGUAGES[language].defaultLocale;
}
