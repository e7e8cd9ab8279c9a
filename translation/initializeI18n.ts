import i18next, { type Resource } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { LanguageCode } from '@/translation/languages';

export function initializeI18n(language: LanguageCode, resources: Resource): void {
  void i18next.use(initReactI18next).init({
    lng: language,
    fallbackLng: false,
    resources,
    initAsync: false,
    // React escapes text when it renders.
    interpolation: { escapeValue: false },
  });
}
