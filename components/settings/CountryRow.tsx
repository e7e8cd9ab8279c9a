import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelectRow } from '@/components/settings/SearchSelectRow';
import { useRegionNames } from '@/hooks/settings/useRegionNames';
import { buildCountryOption } from '@/utils/regionOptions';

interface CountryRowProps {
  value: string | null;
  onChange: (country: string) => void;
}

export function CountryRow(props: CountryRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useRegionNames();
  return (
    <SearchSelectRow
      icon="map-pin"
      title={t('settings.region.country')}
      searchPlaceholder={t('settings.region.countrySearch')}
      values={Object.keys(names.countries)}
      buildOption={(country) => buildCountryOption(country, names)}
      {...props}
    />
  );
}
