import type { siteTexts } from '@/translation/en/site';
import type { LanguageCode } from '@/translation/languages';

type SiteTexts = typeof siteTexts;

const MODULE_LOADERS: Record<LanguageCode, () => Promise<{ siteTexts: SiteTexts }>> = {
  en: () => import('@/translation/en/site'),
  fr: () => import('@/translation/fr/site'),
};

/** Each language is its own chunk, so that a visitor downloads only theirs. */
export async function loadSiteTexts(language: LanguageCode): Promise<SiteTexts> {
  return (await MODULE_LOADERS[language]()).siteTexts;
}
