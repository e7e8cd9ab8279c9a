import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelectRow } from '@/components/settings/SearchSelectRow';
import { useRegionNames } from '@/hooks/settings/useRegionNames';
import { buildCurrencyOption } from '@/utils/regionOptions';

interface CurrencyRowProps {
  value: string;
  onChange: (currency: string) => void;
}

export function CurrencyRow(props: CurrencyRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useRegionNames();
  return (
    <SearchSelectRow
      icon="credit-card"
      title={t('settings.region.currency')}
      searchPlaceholder={t('settings.region.currencySearch')}
      values={Object.keys(names.currencies)}
      buildOption={(currency) => buildCurrencyOption(currency, names)}
      {...props}
    />
  );
}
