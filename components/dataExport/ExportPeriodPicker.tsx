import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { FieldError } from '@/components/ui/FieldError';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/useToday';
import {
  EXPORT_PRESETS,
  getExportPeriod,
  type ExportPeriod,
  type ExportPreset,
} from '@/utils/exportPeriods';

interface ExportPeriodPickerProps {
  period: ExportPeriod;
  initialPreset: ExportPreset | null;
  error?: string;
  onChange: (period: ExportPeriod) => void;
}

export function ExportPeriodPicker({
  period: { from, to },
  initialPreset,
  error,
  onChange,
}: ExportPeriodPickerProps): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  // Not derived from the dates: in January, this month and this year are the same period.
  const [selectedPreset, setSelectedPreset] = useState(initialPreset);

  function selectPeriod(period: ExportPeriod, preset: ExportPreset | null = null): void {
    setSelectedPreset(preset);
    onChange(period);
  }

  return (
    <Section title={t('dataExport.payments.period')}>
      <View
        role="radiogroup"
        aria-label={t('dataExport.payments.period')}
        className="mb-1 flex-row flex-wrap gap-2"
      >
        {EXPORT_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`dataExport.payments.preset.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => selectPeriod(getExportPeriod(preset, today), preset)}
            className="grow basis-2/5"
          />
        ))}
      </View>
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t('dataExport.payments.from')}
          value={from}
          maximum={today}
          onChange={(date) => selectPeriod({ from: date, to: date > to ? date : to })}
        />
        <DateTimeRow
          mode="date"
          title={t('dataExport.payments.to')}
          value={to}
          minimum={from}
          onChange={(date) => selectPeriod({ from, to: date })}
        />
      </RowGroup>
      <FieldError message={error} />
    </Section>
  );
}
