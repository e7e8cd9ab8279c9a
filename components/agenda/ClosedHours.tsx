import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GridText } from '@/components/agenda/GridText';
import { HatchedRange } from '@/components/agenda/HatchedRange';
import { WEEK_TEXT_STYLE } from '@/constants/agenda';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { formatMinuteRange } from '@/utils/agendaLabels';
import type { LocalDate } from '@/utils/dates';
import { invertRanges, type MinuteRange } from '@/utils/minuteRanges';
import { listTimeOffRanges, listWorkingRanges } from '@/utils/openingHours';

/** Long time off repeats its label, so that one is in view at any scroll offset. */
const LABEL_INTERVAL_MINUTES = 4 * 60;

function listLabelMinutes({ start, end }: MinuteRange): number[] {
  const labelCount = Math.ceil((end - start) / LABEL_INTERVAL_MINUTES);
  return Array.from({ length: labelCount }, (_, index) => start + index * LABEL_INTERVAL_MINUTES);
}

/** Hatches the closed hours and the time off of `date`, and names the time off. */
export function ClosedHours({ date }: { date: LocalDate }): ReactElement | null {
  const { t } = useTranslation();
  const { view, schedule, minuteHeight, formatter } = useGridContext();
  if (!schedule) return null;

  return (
    <View className="absolute inset-0">
      {invertRanges(listWorkingRanges(date, schedule)).map((range) => (
        <HatchedRange key={range.start} range={range} />
      ))}
      {listTimeOffRanges(date, schedule).map(({ timeOff, ...range }) => (
        <View
          key={timeOff.id}
          accessible
          aria-label={[
            t('agenda.timeOff'),
            timeOff.label,
            formatter.formatDate(date, 'long'),
            formatMinuteRange(range, formatter),
          ]
            .filter(Boolean)
            .join(', ')}
          className="absolute inset-x-0 overflow-hidden bg-surface-sunken/40"
          style={{
            top: range.start * minuteHeight,
            height: (range.end - range.start) * minuteHeight,
          }}
        >
          {listLabelMinutes(range).map((minute) => (
            <GridText
              key={minute}
              variant={view === 'day' ? 'secondary' : 'caption'}
              color="muted"
              className={`absolute inset-x-0 pt-1 ${view === 'day' ? 'px-4' : 'text-center'}`}
              style={[
                { top: (minute - range.start) * minuteHeight },
                view === 'week' && WEEK_TEXT_STYLE,
              ]}
            >
              {timeOff.label ?? t('agenda.timeOff')}
            </GridText>
          ))}
        </View>
      ))}
    </View>
  );
}
