import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getColumnName } from '@/components/clientImport/getColumnName';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { listFieldOptions, type ImportColumn, type ImportField } from '@/utils/clientImport';
import { joinDetails } from '@/utils/text';

interface ImportColumnRowProps {
  column: ImportColumn;
  index: number;
  field: ImportField;
  onChange: (field: ImportField) => void;
}

export function ImportColumnRow({
  column,
  index,
  field,
  onChange,
}: ImportColumnRowProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const name = getColumnName(column, index);
  const samples = joinDetails(...column.samples);

  function selectField(selectedField: ImportField): void {
    setIsOpen(false);
    onChange(selectedField);
  }

  return (
    <>
      <Row
        title={name}
        subtitle={samples}
        subtitleLineCount={1}
        trailing={
          <View className="max-w-full flex-row items-center gap-1">
            <Text
              variant="secondary"
              weight={field === 'ignored' ? 'regular' : 'semibold'}
              color={field === 'ignored' ? 'muted' : 'primary-strong'}
              className="shrink text-right"
            >
              {t(`clientImport.field.${field}`)}
            </Text>
            <Icon name="chevron-down" size={16} color="muted" />
          </View>
        }
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={name} message={samples} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={name} className="flex-row flex-wrap gap-2">
            {listFieldOptions(column).map((option) => (
              <Chip
                key={option}
                label={t(`clientImport.field.${option}`)}
                isSelected={option === field}
                onPress={() => selectField(option)}
                className="grow basis-2/5"
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
