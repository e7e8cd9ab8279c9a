import type { siteTexts } from '@/translation/site/en';
import type { LanguageCode } from '@/translation/languages';

type SiteTexts = typeof siteTexts;

const MODULE_LOADERS: Record<LanguageCode, () => Promise<{ siteTexts: SiteTexts }>> = {
  en: () => import('@/translation/site/en'),
  fr: () => import('@/translation/site/fr'),
  es: () => import('@/translation/site/es'),
  de: () => import('@/translation/site/de'),
  pt: () => import('@/translation/site/pt'),
};

/**
 * Each language is its own chunk, so that a visitor downloads only theirs. The chunk takes the
 * module's file name, by which the server finds and preloads it.
 */
export async function loadSiteTexts(language: LanguageCode): Promise<SiteTexts> {
  return (await MODULE_LOADERS[language]()).siteTexts;
}
