import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ExportButton } from '@/components/dataExport/ExportButton';
import { ExportPeriodPicker } from '@/components/dataExport/ExportPeriodPicker';
import { FormSwitchRow } from '@/components/form/FormSwitchRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useFileExport } from '@/hooks/dataExport/useFileExport';
import { useToday } from '@/hooks/useToday';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { DEFAULT_EXPORT_PRESET, getExportPeriod, type ExportPeriod } from '@/utils/exportPeriods';
import { paymentsExportSchema } from '@/utils/exportSchemas';

export function PaymentsExportScreen(): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const exportFile = useFileExport();
  const form = useValidatedForm<ExportPeriod & { include_names: boolean }>({
    schema: paymentsExportSchema,
    defaultValues: { ...getExportPeriod(DEFAULT_EXPORT_PRESET, today), include_names: false },
    onSubmit: (params) => exportFile({ url: '/exports/payments', params }),
  });
  const { control } = form;
  const { field: fromField } = useController({ control, name: 'from' });
  const { field: toField, fieldState } = useController({ control, name: 'to' });

  return (
    <Screen
      header={<PageHeader title={t('dataExport.payments.title')} dismissal="close" />}
      footer={<ExportButton form={form} />}
    >
      <Text color="muted">{t('dataExport.payments.intro')}</Text>
      <ExportPeriodPicker
        period={{ from: fromField.value, to: toField.value }}
        error={fieldState.error?.message}
        onChange={({ from, to }) => {
          fromField.onChange(from);
          toField.onChange(to);
        }}
      />
      <RowGroup>
        <FormSwitchRow
          control={control}
          name="include_names"
          icon="users"
          title={t('dataExport.payments.includeNames')}
          subtitle={t('dataExport.payments.includeNamesHint')}
        />
      </RowGroup>
    </Screen>
  );
}
