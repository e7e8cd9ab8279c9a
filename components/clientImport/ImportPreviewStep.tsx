import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ImportFooter } from '@/components/clientImport/ImportFooter';
import { ImportPreviewRow } from '@/components/clientImport/ImportPreviewRow';
import { ImportRowFilter } from '@/components/clientImport/ImportRowFilter';
import { ImportSettings } from '@/components/clientImport/ImportSettings';
import { CardSegment } from '@/components/ui/CardSegment';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ClientImport, ImportPreview } from '@/hooks/clientImport/useClientImport';
import { groupImportRows, ROW_FILTERS, type RowFilter } from '@/utils/clientImport';

interface ImportPreviewStepProps {
  clientImport: ClientImport;
  preview: ImportPreview;
  onEditColumns: () => void;
}

export function ImportPreviewStep({
  clientImport,
  preview,
  onEditColumns,
}: ImportPreviewStepProps): ReactElement {
  const { t } = useTranslation();
  const { format, rows: allRows, created_count: count } = preview.result;
  const rowsByFilter = useMemo(() => groupImportRows(allRows), [allRows]);
  const [filter, setFilter] = useState<RowFilter>(
    () => ROW_FILTERS.find((name) => rowsByFilter[name].length > 0) ?? 'new',
  );
  const rows = rowsByFilter[filter];

  return (
    <Screen
      header={<PageHeader title={t('clientImport.title')} dismissal="close" />}
      isScrollable={false}
      footer={
        <ImportFooter
          clientImport={clientImport}
          label={
            count > 0
              ? t('clientImport.preview.confirm', { count })
              : t('clientImport.preview.nothingToAdd')
          }
          isDisabled={count === 0}
          onPress={clientImport.confirmImport}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ row_number }) => String(row_number)}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <View className="gap-4 px-5 pb-3 pt-2">
            <ImportSettings
              clientImport={clientImport}
              preview={preview}
              onEditColumns={onEditColumns}
            />
            <ImportRowFilter rowsByFilter={rowsByFilter} value={filter} onChange={setFilter} />
            <Text variant="secondary" color="muted">
              {t(`clientImport.preview.${rows.length > 0 ? 'hint' : 'empty'}.${filter}`)}
            </Text>
          </View>
        }
        renderItem={({ item, index }) => (
          <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
            <ImportPreviewRow row={item} format={format} />
          </CardSegment>
        )}
      />
    </Screen>
  );
}
