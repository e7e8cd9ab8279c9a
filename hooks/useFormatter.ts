import { useTranslation } from 'react-i18next';

import { getFormatLocale, resolveLanguage } from '@/translation/languages';
import { createFormatter, type Formatter } from '@/utils/formatter';

// Shared between components, since every row of a list would otherwise build its own formats.
const formatters = new Map<string, Formatter>();

function getFormatter(language: string, timezone: string): Formatter {
  const key = `${language} ${timezone}`;
  const formatter =
    formatters.get(key) ?? createFormatter(getFormatLocale(resolveLanguage(language)), timezone);
  formatters.set(key, formatter);
  return formatter;
}

/** Formats dates and money in the current language, and times in `timezone`. */
export function useFormatter(timezone: string): Formatter {
  const { i18n } = useTranslation();
  return getFormatter(i18n.language, timezone);
}
