import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CopyHoursSheet } from '@/components/availability/CopyHoursSheet';
import { DayHoursField } from '@/components/availability/DayHoursField';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useHoursFormatter } from '@/hooks/practice/useHoursFormatter';
import {
  listDayRanges,
  replaceDayRanges,
  suggestDayRanges,
  WEEKDAYS,
  type WeeklyHoursValues,
} from '@/utils/weeklyHours';

export function WeeklyHoursField({
  control,
}: {
  control: Control<WeeklyHoursValues>;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDayName } = useHoursFormatter();
  const { value: rules, onChange } = useController({ control, name: 'availability' }).field;
  const [sourceWeekday, setSourceWeekday] = useState<number | null>(null);
  return (
    <>
      <RowGroup>
        {WEEKDAYS.map((weekday) => (
          <DayHoursField
            key={weekday}
            dayName={formatDayName(weekday)}
            ranges={listDayRanges(rules, weekday)}
            suggestedRanges={suggestDayRanges(rules)}
            onChange={(ranges) => onChange(replaceDayRanges(rules, [weekday], ranges))}
            onCopy={() => setSourceWeekday(weekday)}
          />
        ))}
      </RowGroup>
      {rules.length === 0 ? (
        <Notice tone="warning" message={t('availability.hours.none')} />
      ) : (
        <Text variant="secondary" color="muted">
          {t('availability.hours.midnightHint')}
        </Text>
      )}
      {sourceWeekday !== null && (
        <CopyHoursSheet
          sourceWeekday={sourceWeekday}
          ranges={listDayRanges(rules, sourceWeekday)}
          onClose={() => setSourceWeekday(null)}
          onCopy={(weekdays) => {
            onChange(replaceDayRanges(rules, weekdays, listDayRanges(rules, sourceWeekday)));
            setSourceWeekday(null);
          }}
        />
      )}
    </>
  );
}
