import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ImportColumnRow } from '@/components/clientImport/ImportColumnRow';
import { ImportFooter } from '@/components/clientImport/ImportFooter';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ClientImport } from '@/hooks/clientImport/useClientImport';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import type { ImportColumn, ImportField } from '@/utils/clientImport';

interface ImportColumnsStepProps {
  clientImport: ClientImport;
  columns: ImportColumn[];
  onClose: () => void;
}

/** Collects all the changes first, because each new preview uploads the file again. */
export function ImportColumnsStep({
  clientImport,
  columns,
  onClose,
}: ImportColumnsStepProps): ReactElement {
  const { t } = useTranslation();
  const [changedFields, setChangedFields] = useState<Record<number, ImportField>>({});
  // An address book's export has dozens of columns without a sample.
  const [showsEmptyColumns, setShowsEmptyColumns] = useState(false);
  const emptyCount = columns.filter(({ samples }) => samples.length === 0).length;
  const fields = columns.map(({ field }, index) => changedFields[index] ?? field);
  const hasChanges = columns.some(({ field }, index) => field !== fields[index]);

  function applyFields(): void {
    if (hasChanges) void clientImport.applyOverrides({ fields }, onClose);
    else onClose();
  }

  useHardwareBack(onClose);

  return (
    <Screen
      header={<PageHeader title={t('clientImport.columns.title')} onDismiss={onClose} />}
      footer={
        <ImportFooter
          clientImport={clientImport}
          label={t(hasChanges ? 'clientImport.columns.apply' : 'common.done')}
          onPress={applyFields}
        />
      }
    >
      <Text color="muted">{t('clientImport.columns.intro')}</Text>
      <RowGroup>
        {columns.map(
          (column, index) =>
            (showsEmptyColumns || column.samples.length > 0) && (
              <ImportColumnRow
                key={index}
                column={column}
                index={index}
                field={changedFields[index] ?? column.field}
                onChange={(field) => setChangedFields({ ...changedFields, [index]: field })}
              />
            ),
        )}
        {emptyCount > 0 && !showsEmptyColumns && (
          <Button
            variant="link"
            label={t('clientImport.columns.showEmpty', { emptyCount })}
            onPress={() => setShowsEmptyColumns(true)}
          />
        )}
      </RowGroup>
    </Screen>
  );
}
