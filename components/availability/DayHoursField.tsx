import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HoursRangeField } from '@/components/availability/HoursRangeField';
import { Choice } from '@/components/ui/Choice';
import { IconButton } from '@/components/ui/IconButton';
import { SelectionMark } from '@/components/ui/SelectionMark';
import { Text } from '@/components/ui/Text';
import { listDayErrors, suggestNextRange, type HoursRange } from '@/utils/weeklyHours';

interface DayHoursFieldProps {
  dayName: string;
  ranges: HoursRange[];
  /** The hours that the day gets when it is opened. */
  suggestedRanges: HoursRange[];
  onChange: (ranges: HoursRange[]) => void;
  onCopy: () => void;
}

export function DayHoursField({
  dayName,
  ranges,
  suggestedRanges,
  onChange,
  onCopy,
}: DayHoursFieldProps): ReactElement {
  const { t } = useTranslation();
  const isOpen = ranges.length > 0;
  const errors = listDayErrors(ranges);
  const nextRange = suggestNextRange(ranges);
  return (
    <View className="pl-4 pr-2">
      <View className="flex-row items-center gap-1">
        <Choice
          role="checkbox"
          aria-label={dayName}
          isChecked={isOpen}
          onPress={() => onChange(isOpen ? [] : suggestedRanges)}
          className="min-h-14 flex-1 flex-row items-center gap-3 active:opacity-60"
        >
          <SelectionMark shape="checkbox" isSelected={isOpen} />
          <Text weight="medium" color={isOpen ? 'foreground' : 'muted'} className="flex-1">
            {dayName}
          </Text>
          {!isOpen && (
            <Text variant="secondary" color="muted" className="pr-2">
              {t('availability.hours.closed')}
            </Text>
          )}
        </Choice>
        {isOpen && (
          <>
            <IconButton
              variant="plain"
              icon="copy"
              label={t('availability.hours.copy', { day: dayName })}
              isDisabled={errors.some(Boolean)}
              onPress={onCopy}
            />
            <IconButton
              variant="plain"
              icon="plus"
              label={t('availability.hours.add', { day: dayName })}
              isDisabled={!nextRange}
              onPress={() => nextRange && onChange([...ranges, nextRange])}
            />
          </>
        )}
      </View>
      {isOpen && (
        <View className="gap-2 pb-4">
          {ranges.map((range, index) => (
            <HoursRangeField
              key={index}
              dayName={dayName}
              range={range}
              error={errors[index] ?? null}
              onChange={(newRange) =>
                onChange(ranges.map((other) => (other === range ? newRange : other)))
              }
              onRemove={() => onChange(ranges.filter((other) => other !== range))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
