import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getColumnName } from '@/components/clientImport/getColumnName';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { SelectRow } from '@/components/ui/SelectRow';
import type { ClientImport, ImportPreview } from '@/hooks/clientImport/useClientImport';
import { isNameColumnMissing, type DateOrder } from '@/utils/clientImport';

const DATE_ORDERS = ['day_first', 'month_first'] as const;

interface ImportSettingsProps {
  clientImport: ClientImport;
  preview: ImportPreview;
  onEditColumns: () => void;
}

/** The file and how it was read, each with the control that changes it. */
export function ImportSettings({
  clientImport: { progress, pickFile, applyOverrides },
  preview: { file, result },
  onEditColumns,
}: ImportSettingsProps): ReactElement {
  const { t } = useTranslation();
  const hasDates = result.columns.some(({ field }) => field === 'birth_date');
  const mappings = result.columns.flatMap((column, index) => {
    if (column.field === 'ignored' || column.samples.length === 0) return [];
    const columnName = getColumnName(column, index);
    const fieldName = t(`clientImport.field.${column.field}`);
    return columnName === fieldName ? fieldName : `${columnName} → ${fieldName}`;
  });
  const ignoredCount = result.columns.filter(
    ({ field, samples }) => field === 'ignored' && samples.length > 0,
  ).length;
  const ignoredLines =
    ignoredCount > 0 ? [t('clientImport.columns.ignored', { count: ignoredCount })] : [];

  return (
    <>
      {isNameColumnMissing(result) && (
        <Notice
          tone="warning"
          message={t('clientImport.columns.nameMissing')}
          action={{ label: t('clientImport.columns.choose'), onPress: onEditColumns }}
        />
      )}
      {hasDates && result.date_order === null && (
        <Notice tone="warning" message={t('clientImport.dateOrder.mixed')} />
      )}
      <RowGroup>
        <Row
          icon="file-text"
          title={file.name}
          subtitle={t('clientImport.start.chooseAnother')}
          isDisabled={progress !== null}
          onPress={pickFile}
        />
        {result.columns.length > 0 && (
          <Row
            icon="columns"
            title={t('clientImport.columns.title')}
            subtitle={[...mappings, ...ignoredLines].join('\n')}
            isDisabled={progress !== null}
            onPress={onEditColumns}
          />
        )}
        {hasDates && (
          <SelectRow<DateOrder | null>
            icon="calendar"
            title={t('clientImport.dateOrder.title')}
            options={DATE_ORDERS.map((value) => ({
              value,
              label: t(`clientImport.dateOrder.${value}`),
            }))}
            value={result.date_order}
            onChange={(dateOrder) => applyOverrides({ date_order: dateOrder ?? undefined })}
          />
        )}
      </RowGroup>
    </>
  );
}
