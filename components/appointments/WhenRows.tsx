import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DateTimeTrigger } from '@/components/ui/DateTimeTrigger';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Text } from '@/components/ui/Text';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { TimeRange } from '@/utils/appointmentFilter';
import { getRangeMinutes } from '@/utils/appointmentTimes';
import { toInstant, toLocalDate, toLocalTime, type Instant, type LocalTime } from '@/utils/dates';

interface WhenRowsProps {
  range: TimeRange;
  onStartChange: (startsAt: Instant) => void;
  /** Without it, the end follows the start and can't be picked. */
  onEndTimeChange?: (endTime: LocalTime) => void;
  /** A further row. */
  children?: ReactNode;
}

export function WhenRows({
  range,
  onStartChange,
  onEndTimeChange,
  children,
}: WhenRowsProps): ReactElement {
  const { t } = useTranslation();
  const { timezone, formatTime } = usePracticeFormatter();
  const { formatLongDay } = useDayFormatter();
  const date = toLocalDate(range.from, timezone);
  const durationMin = getRangeMinutes(range);

  return (
    <RowGroup>
      <DateTimeTrigger
        mode="date"
        title={t('appointments.form.date')}
        value={date}
        onChange={(newDate) =>
          onStartChange(toInstant(newDate, toLocalTime(range.from, timezone), timezone))
        }
      >
        {(openPicker) => (
          <Row icon="calendar" title={formatLongDay(range.from)} onPress={openPicker} />
        )}
      </DateTimeTrigger>
      <View className="flex-row items-center gap-3 px-4 py-2">
        <IconTile icon="clock" />
        <View className="flex-1 flex-row flex-wrap items-center gap-1">
          <TimeButton
            label={t('appointments.form.start')}
            instant={range.from}
            onChange={(time) => onStartChange(toInstant(date, time, timezone))}
          />
          <Text aria-hidden color="muted">
            –
          </Text>
          {onEndTimeChange ? (
            <TimeButton
              label={t('appointments.form.end')}
              instant={range.to}
              hasError={durationMin <= 0}
              onChange={onEndTimeChange}
            />
          ) : (
            <Text weight="medium">{formatTime(range.to)}</Text>
          )}
          {durationMin > 0 && (
            <Text variant="secondary" color="muted" className="ml-auto">
              {t('common.minutes', { minutes: durationMin })}
            </Text>
          )}
        </View>
      </View>
      {children}
    </RowGroup>
  );
}

interface TimeButtonProps {
  label: string;
  instant: Instant;
  hasError?: boolean;
  onChange: (time: LocalTime) => void;
}

function TimeButton({ label, instant, hasError = false, onChange }: TimeButtonProps): ReactElement {
  const { timezone, formatTime } = usePracticeFormatter();
  return (
    <DateTimeTrigger
      mode="time"
      title={label}
      value={toLocalTime(instant, timezone)}
      minuteInterval={5}
      onChange={onChange}
    >
      {(openPicker) => (
        <Pressable
          role="button"
          aria-label={`${label}, ${formatTime(instant)}`}
          onPress={openPicker}
          className={`min-h-11 justify-center rounded-tile px-2.5 active:opacity-60 ${hasError ? 'bg-danger-subtle' : 'bg-background'}`}
        >
          <Text weight="medium" color={hasError ? 'danger' : 'foreground'}>
            {formatTime(instant)}
          </Text>
        </Pressable>
      )}
    </DateTimeTrigger>
  );
}
