import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchSelectRow } from '@/components/settings/SearchSelectRow';
import { useRegionNames } from '@/hooks/settings/useRegionNames';
import { getNow } from '@/services/clock';
import { buildTimezoneOption } from '@/utils/regionOptions';

interface TimezoneRowProps {
  value: string;
  onChange: (timezone: string) => void;
}

export function TimezoneRow(props: TimezoneRowProps): ReactElement {
  const { t } = useTranslation();
  const names = useRegionNames();
  return (
    <SearchSelectRow
      icon="clock"
      title={t('settings.region.timezone')}
      searchPlaceholder={t('settings.region.timezoneSearch')}
      values={Object.keys(names.cities)}
      buildOption={(timezone) => buildTimezoneOption(timezone, names, getNow())}
      {...props}
    />
  );
}
