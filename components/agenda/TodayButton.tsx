import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/tokens';
import { showAgendaDate } from '@/stores/agenda';
import { getDayOfMonth, type LocalDate } from '@/utils/dates';

interface TodayButtonProps {
  today: LocalDate;
  /** Shows today's number on a calendar leaf instead of the word. */
  isCompact: boolean;
}

export function TodayButton({ today, isCompact }: TodayButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="button"
      aria-label={t('common.today')}
      onPress={() => showAgendaDate(null)}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full bg-surface active:opacity-60 ${isCompact ? '' : 'px-3.5'}`}
      style={{ boxShadow: shadows.card }}
    >
      {isCompact ? (
        <View className="h-[22px] w-[22px] items-center justify-center rounded-[5px] border-[1.5px] border-t-4 border-foreground">
          <Text variant="caption" weight="bold" allowFontScaling={false}>
            {getDayOfMonth(today)}
          </Text>
        </View>
      ) : (
        <Text variant="secondary" weight="semibold">
          {t('common.today')}
        </Text>
      )}
    </Pressable>
  );
}
