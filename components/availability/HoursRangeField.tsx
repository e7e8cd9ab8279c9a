import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { DateTimeTrigger } from '@/components/ui/DateTimeTrigger';
import { FieldError } from '@/components/ui/FieldError';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHoursFormatter } from '@/hooks/practice/useHoursFormatter';
import { useFormatter } from '@/hooks/useFormatter';
import type { LocalTime } from '@/utils/dates';
import type { HoursError, HoursRange } from '@/utils/weeklyHours';

interface HoursRangeFieldProps {
  dayName: string;
  range: HoursRange;
  error: HoursError | null;
  onChange: (range: HoursRange) => void;
  onRemove: () => void;
}

export function HoursRangeField({
  dayName,
  range,
  error,
  onChange,
  onRemove,
}: HoursRangeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatHours } = useHoursFormatter();
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <TimeButton
          title={t('availability.hours.start', { day: dayName })}
          value={range.start_time}
          isInvalid={error !== null}
          onChange={(start_time) => onChange({ ...range, start_time })}
        />
        <Text aria-hidden color="muted">
          –
        </Text>
        <TimeButton
          title={t('availability.hours.end', { day: dayName })}
          value={range.end_time}
          isInvalid={error !== null}
          onChange={(end_time) => onChange({ ...range, end_time })}
        />
        <IconButton
          variant="plain"
          icon="x"
          label={t('availability.hours.remove', { day: dayName, hours: formatHours(range) })}
          onPress={onRemove}
        />
      </View>
      {error && <FieldError message={t(`errors.field.${error}`)} />}
    </View>
  );
}

interface TimeButtonProps {
  title: string;
  value: LocalTime;
  isInvalid: boolean;
  onChange: (time: LocalTime) => void;
}

function TimeButton({ isInvalid, ...pickerOptions }: TimeButtonProps): ReactElement {
  const timeText = useFormatter('UTC').formatLocalTime(pickerOptions.value);
  return (
    <View className="flex-1">
      <DateTimeTrigger mode="time" {...pickerOptions}>
        {(openPicker) => (
          <Pressable
            role="button"
            aria-label={`${pickerOptions.title} ${timeText}`}
            onPress={openPicker}
            className={`min-h-11 justify-center rounded-control border px-1 active:opacity-60 ${isInvalid ? 'border-danger bg-danger-subtle' : 'border-border-strong/40 bg-background'}`}
          >
            <Text weight="medium" className="text-center">
              {timeText}
            </Text>
          </Pressable>
        )}
      </DateTimeTrigger>
    </View>
  );
}
