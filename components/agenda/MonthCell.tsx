import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TapTarget } from '@/components/agenda/TapTarget';
import { Text } from '@/components/ui/Text';
import { MAX_COLUMN_FONT_SCALE } from '@/constants/agenda';
import { getDayOfMonth, type LocalDate } from '@/utils/dates';

function getLoadClassName(appointmentCount: number): string {
  if (appointmentCount >= 6) return 'bg-primary';
  return appointmentCount >= 3 ? 'bg-primary-light' : 'bg-primary-subtle';
}

interface MonthCellProps {
  date: LocalDate;
  label: string;
  isToday: boolean;
  isInMonth: boolean;
  isOff: boolean;
  /** Undefined while unknown. */
  appointmentCount: number | undefined;
  onOpenDate: (date: LocalDate) => void;
}

export const MonthCell = memo(function MonthCell({
  date,
  label,
  isToday,
  isInMonth,
  isOff,
  appointmentCount,
  onOpenDate,
}: MonthCellProps): ReactElement {
  const { t } = useTranslation();
  const dayColor = isInMonth ? 'foreground' : 'muted';
  return (
    <TapTarget
      role="button"
      aria-label={label}
      onTap={() => onOpenDate(date)}
      className="min-h-[66px] flex-1 items-center gap-1 rounded-tile py-1 active:bg-background"
    >
      <View
        className={`min-h-8 min-w-8 items-center justify-center rounded-tile ${isToday ? 'bg-foreground' : ''}`}
      >
        <Text
          variant={isInMonth ? 'body' : 'secondary'}
          weight={isInMonth ? 'medium' : 'regular'}
          color={isToday ? 'surface' : dayColor}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
      {appointmentCount === undefined && <View className="h-5 w-7 rounded-full bg-background" />}
      {appointmentCount ? (
        <View
          className={`min-w-7 items-center rounded-full px-1.5 py-0.5 ${getLoadClassName(appointmentCount)}`}
        >
          <Text variant="caption" weight="semibold" maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}>
            {appointmentCount}
          </Text>
        </View>
      ) : null}
      {isOff && appointmentCount === 0 && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COLUMN_FONT_SCALE}
          className="pt-0.5"
        >
          {t('agenda.dayOff')}
        </Text>
      )}
    </TapTarget>
  );
});
