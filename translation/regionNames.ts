import type { LanguageCode } from '@/translation/languages';
import de from '@/translation/regions/de.json';
import en from '@/translation/regions/en.json';
import es from '@/translation/regions/es.json';
import fr from '@/translation/regions/fr.json';
import pt from '@/translation/regions/pt.json';
import type { RegionNames } from '@/utils/regionOptions';

// Written by `npm run generate:regions`. Only the settings and onboarding routes load this module.
const REGION_NAMES = { de, en, es, fr, pt };

export function getRegionNames(language: LanguageCode): RegionNames {
  return REGION_NAMES[language];
}
