import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Choice } from '@/components/ui/Choice';
import { Text } from '@/components/ui/Text';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { ROW_FILTERS, type ImportRow, type RowFilter } from '@/utils/clientImport';

interface ImportRowFilterProps {
  rowsByFilter: Record<RowFilter, ImportRow[]>;
  value: RowFilter;
  onChange: (filter: RowFilter) => void;
}

/** The three counts of a preview, each of which shows its rows. */
export function ImportRowFilter({
  rowsByFilter,
  value,
  onChange,
}: ImportRowFilterProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePracticeFormatter();
  return (
    <View role="radiogroup" aria-label={t('clientImport.preview.rows')} className="flex-row gap-2">
      {ROW_FILTERS.map((filter) => {
        const isSelected = filter === value;
        const count = rowsByFilter[filter].length.toLocaleString(locale);
        const label = t(`clientImport.preview.filter.${filter}`);
        return (
          <Choice
            key={filter}
            role="radio"
            aria-label={`${label}, ${count}`}
            isChecked={isSelected}
            onPress={() => onChange(filter)}
            className={`flex-1 items-center rounded-control border px-1 py-2.5 active:opacity-70 ${isSelected ? 'border-primary-strong bg-primary' : 'border-border-strong/40 bg-surface'}`}
          >
            <Text variant="subtitle" numberOfLines={1} adjustsFontSizeToFit>
              {count}
            </Text>
            <Text variant="secondary" weight="medium" className="text-center">
              {label}
            </Text>
          </Choice>
        );
      })}
    </View>
  );
}
