import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '@/translation/languages';
import { getRegionNames } from '@/translation/regionNames';
import type { RegionNames } from '@/utils/regionOptions';

export function useRegionNames(): RegionNames {
  const { i18n } = useTranslation();
  return getRegionNames(resolveLanguage(i18n.language));
}
