import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GridText } from '@/components/agenda/GridText';
import { TapTarget } from '@/components/agenda/TapTarget';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { formatMinuteRange, removeDayPeriod } from '@/utils/agendaLabels';
import { getSlotAt } from '@/utils/agendaLayout';
import { convertMinutesToTime, toInstant, type LocalDate } from '@/utils/dates';
import { SLOT_MINUTES, type MinuteRange } from '@/utils/minuteRanges';

/** The start of a scroll or a swipe is shorter than this, and so highlights no slot. */
const HIGHLIGHT_DELAY_MS = 80;

interface SlotAreaProps {
  date: LocalDate;
  range: MinuteRange;
  /** Free working hours are offered to screen readers too. */
  isFree?: boolean;
}

/** Opens the appointment form on the quarter hour that is tapped within `range`. */
export function SlotArea({ date, range, isFree = false }: SlotAreaProps): ReactElement {
  const { t } = useTranslation();
  const { minuteHeight, formatter } = useGridContext();
  const [pressedMinute, setPressedMinute] = useState<number | null>(null);
  const getMinute = (locationY = 0): number => getSlotAt(range, locationY / minuteHeight);

  function openForm(locationY?: number): void {
    const time = convertMinutesToTime(getMinute(locationY));
    const startsAt = toInstant(date, time, formatter.timezone);
    router.push({ pathname: '/new-appointment', params: { startsAt } });
  }

  const accessibilityProps = isFree
    ? ({
        role: 'button',
        'aria-label': t('agenda.freeTime', {
          date: formatter.formatDate(date, 'long'),
          times: formatMinuteRange(range, formatter),
        }),
        accessibilityHint: t('agenda.freeTimeHint'),
        // VoiceOver would otherwise tap the middle of the range.
        onAccessibilityTap: () => openForm(),
      } as const)
    : ({ accessible: false, tabIndex: -1, 'aria-hidden': true, testID: `day-${date}` } as const);

  return (
    <TapTarget
      {...accessibilityProps}
      unstable_pressDelay={HIGHLIGHT_DELAY_MS}
      onPressIn={(event) => setPressedMinute(getMinute(event.nativeEvent.locationY))}
      onPressOut={() => setPressedMinute(null)}
      onTap={openForm}
      className="absolute inset-x-0"
      style={{ top: range.start * minuteHeight, height: (range.end - range.start) * minuteHeight }}
    >
      {pressedMinute !== null && (
        <View
          className="absolute inset-x-px rounded-md bg-primary-light px-1.5"
          style={{
            top: (pressedMinute - range.start) * minuteHeight,
            height: 2 * SLOT_MINUTES * minuteHeight,
            pointerEvents: 'none',
          }}
        >
          <GridText weight="semibold" className="pt-1">
            {removeDayPeriod(formatter.formatLocalTime(convertMinutesToTime(pressedMinute)))}
          </GridText>
        </View>
      )}
    </TapTarget>
  );
}
