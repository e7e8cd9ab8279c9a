import type { ReactElement, ReactNode } from 'react';

import type { DayPickerProps } from '@/components/booking/PeriodButtons';
import { Choice } from '@/components/ui/Choice';
import type { LocalDate } from '@/utils/dates';

interface DayChoiceProps extends DayPickerProps {
  date: LocalDate;
  /** The background of a free day that is not selected. */
  freeClassName?: string;
  children: (state: { isFree: boolean; isSelected: boolean }) => ReactNode;
}

export function DayChoice({
  date,
  days,
  selectedDate,
  formatter,
  onSelect,
  freeClassName = '',
  children,
}: DayChoiceProps): ReactElement {
  const isFree = days.some((day) => day.date === date);
  const isSelected = date === selectedDate;
  const unselectedClassName = isFree ? freeClassName : 'opacity-50';
  return (
    <Choice
      role="radio"
      aria-label={formatter.formatDate(date, 'long')}
      isChecked={isSelected}
      disabled={!isFree}
      tabIndex={isSelected ? 0 : -1}
      onPress={() => onSelect(date)}
      className={`min-h-[52px] flex-1 items-center justify-center rounded-control py-1 active:opacity-70 ${isSelected ? 'bg-foreground' : unselectedClassName}`}
    >
      {children({ isFree, isSelected })}
    </Choice>
  );
}
