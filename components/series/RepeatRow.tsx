import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { SelectRow } from '@/components/ui/SelectRow';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { INTERVAL_WEEKS } from '@/utils/seriesLength';

interface RepeatRowProps {
  intervalWeeks: number | null;
  onChange: (intervalWeeks: number | null) => void;
}

export function RepeatRow({ intervalWeeks, onChange }: RepeatRowProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  // A repeat that is already chosen stays editable, so that it can be turned off.
  if (isOffline && intervalWeeks === null) {
    return (
      <Row
        icon="repeat"
        title={t('series.repeat')}
        subtitle={t('common.needsConnection')}
        isDisabled
        onPress={() => onChange(null)}
      />
    );
  }
  return (
    <SelectRow<number | null>
      icon="repeat"
      title={t('series.repeat')}
      options={[
        { value: null, label: t('series.never') },
        ...INTERVAL_WEEKS.map((value) => ({
          value,
          label: t('series.interval', { count: value }),
        })),
      ]}
      value={intervalWeeks}
      onChange={onChange}
    />
  );
}
