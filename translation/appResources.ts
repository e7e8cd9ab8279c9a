import { appTexts as de } from '@/translation/de/app';
import { appTexts as en } from '@/translation/en/app';
import { appTexts as es } from '@/translation/es/app';
import { appTexts as fr } from '@/translation/fr/app';
import type { LanguageCode } from '@/translation/languages';
import { appTexts as pt } from '@/translation/pt/app';

/** The app holds every language, so that it can switch offline. */
export const appResources: Record<LanguageCode, { translation: typeof en }> = {
  en: { translation: en },
  fr: { translation: fr },
  es: { translation: es },
  de: { translation: de },
  pt: { translation: pt },
};
