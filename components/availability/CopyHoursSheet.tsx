import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useHoursFormatter } from '@/hooks/practice/useHoursFormatter';
import { joinDetails } from '@/utils/text';
import { WEEKDAYS, type HoursRange } from '@/utils/weeklyHours';

interface CopyHoursSheetProps {
  sourceWeekday: number;
  ranges: HoursRange[];
  onCopy: (weekdays: number[]) => void;
  onClose: () => void;
}

export function CopyHoursSheet({
  sourceWeekday,
  ranges,
  onCopy,
  onClose,
}: CopyHoursSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDayName, formatHours } = useHoursFormatter();
  const [selectedWeekdays, setSelectedWeekdays] = useState<number[]>([]);

  function toggleWeekday(weekday: number): void {
    setSelectedWeekdays((weekdays) =>
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );
  }

  return (
    <Sheet
      title={t('availability.hours.copyTitle')}
      message={joinDetails(formatDayName(sourceWeekday), ...ranges.map(formatHours))}
      onClose={onClose}
    >
      <RowGroup>
        {WEEKDAYS.filter((weekday) => weekday !== sourceWeekday).map((weekday) => (
          <ChoiceRow
            key={weekday}
            role="checkbox"
            title={formatDayName(weekday)}
            isSelected={selectedWeekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </RowGroup>
      <Button
        label={t('availability.hours.copyConfirm')}
        isDisabled={selectedWeekdays.length === 0}
        onPress={() => onCopy(selectedWeekdays)}
      />
    </Sheet>
  );
}
