import { appTexts as en } from '@/translation/en/app';
import { appTexts as fr } from '@/translation/fr/app';
import type { LanguageCode } from '@/translation/languages';

/** The app holds every language, so that it can switch offline. */
export const appResources: Record<LanguageCode, { translation: typeof en }> = {
  en: { translation: en },
  fr: { translation: fr },
};
