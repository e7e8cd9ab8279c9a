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
import { isAgendaDate } from '@/utils/agendaPeriods';
import { getMonthStart } from '@/utils/dates';
import { getDefaultExportMonth, getMonthExport, type ExportPeriod } from '@/utils/exportPeriods';
import { paymentsExportSchema } from '@/utils/exportSchemas';

/** `month` is a date in the month to preselect. */
export function PaymentsExportScreen({ month }: { month: string }): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const isMonthValid = isAgendaDate(month) && month <= today;
  const { period, preset } = getMonthExport(
    isMonthValid ? getMonthStart(month) : getDefaultExportMonth(today),
    today,
  );
  const exportFile = useFileExport();
  const form = useValidatedForm<ExportPeriod & { include_names: boolean }>({
    schema: paymentsExportSchema,
    defaultValues: { ...period, include_names: false },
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
        initialPreset={preset}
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
