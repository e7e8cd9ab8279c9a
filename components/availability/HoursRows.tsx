import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { LocalTime } from '@/utils/dates';
import type { HoursRange } from '@/utils/weeklyHours';

interface HoursRowsProps {
  range: HoursRange;
  onChange: (fieldName: keyof HoursRange, time: LocalTime) => void;
}

export function HoursRows({ range, onChange }: HoursRowsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      {(['start_time', 'end_time'] as const).map((fieldName) => (
        <DateTimeRow
          key={fieldName}
          mode="time"
          title={t(`availability.field.${fieldName}`)}
          value={range[fieldName]}
          onChange={(time) => onChange(fieldName, time)}
        />
      ))}
    </RowGroup>
  );
}
