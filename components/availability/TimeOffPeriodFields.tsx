import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { HoursRows } from '@/components/availability/HoursRows';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useToday } from '@/hooks/useToday';
import { addMonths, type LocalDate } from '@/utils/dates';
import type { TimeOffInput } from '@/utils/timeOff';

/** Also bounds the agenda months that are loaded to find the covered appointments. */
const MAX_MONTHS_AHEAD = 24;

interface TimeOffPeriodFieldsProps {
  input: TimeOffInput;
  onChange: (changes: Partial<TimeOffInput>) => void;
}

export function TimeOffPeriodFields({ input, onChange }: TimeOffPeriodFieldsProps): ReactElement {
  const { t } = useTranslation();
  const maximumDate = addMonths(useToday(), MAX_MONTHS_AHEAD);
  const { extent, firstDate, lastDate } = input;
  // Whole days turn into hours over several dates when the practice changes its timezone.
  const hasLastDate = extent === 'days' || lastDate !== firstDate;

  function changeFirstDate(date: LocalDate): void {
    const keepsLastDate = lastDate !== firstDate && lastDate >= date;
    onChange({ firstDate: date, lastDate: keepsLastDate ? lastDate : date });
  }

  return (
    <>
      <SegmentedControl
        label={t('availability.timeOff.extent')}
        options={[
          { value: 'days', label: t('availability.timeOff.days') },
          { value: 'hours', label: t('availability.timeOff.hours') },
        ]}
        value={extent}
        onChange={(value) =>
          onChange({ extent: value, lastDate: value === 'hours' ? firstDate : lastDate })
        }
      />
      <RowGroup>
        <DateTimeRow
          mode="date"
          title={t(hasLastDate ? 'availability.field.firstDate' : 'availability.field.date')}
          value={firstDate}
          maximum={maximumDate}
          onChange={changeFirstDate}
        />
        {hasLastDate && (
          <DateTimeRow
            mode="date"
            title={t('availability.field.lastDate')}
            value={lastDate}
            minimum={firstDate}
            maximum={maximumDate}
            onChange={(date) => onChange({ lastDate: date })}
          />
        )}
      </RowGroup>
      {extent === 'hours' && (
        <HoursRows range={input} onChange={(fieldName, time) => onChange({ [fieldName]: time })} />
      )}
    </>
  );
}
