import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { SectionAction } from '@/components/availability/SectionAction';
import { PendingBadge } from '@/components/sync/PendingBadge';
import { QueryContent } from '@/components/ui/QueryContent';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAvailability } from '@/hooks/data/useAvailability';
import { useHoursFormatter } from '@/hooks/practice/useHoursFormatter';
import { listDayRanges, WEEKDAYS, type HoursRange } from '@/utils/weeklyHours';

/** At the default text size. With less room beside the day's name, the hours wrap below it. */
const HOURS_RANGE_WIDTH = 92;

export function WeeklyHoursSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section
      title={t('availability.hours.title')}
      trailing={<PendingBadge recordId="availability" />}
    >
      <QueryContent query={useAvailability()} isErrorInline>
        {(rules) => (
          <RowGroup>
            <View className="gap-2.5 px-4 py-4">
              {WEEKDAYS.map((weekday) => (
                <DaySummary
                  key={weekday}
                  weekday={weekday}
                  ranges={listDayRanges(rules, weekday)}
                />
              ))}
            </View>
            <SectionAction
              icon="edit-2"
              label={t('availability.hours.edit')}
              onPress={() => router.push('/edit-hours')}
            />
          </RowGroup>
        )}
      </QueryContent>
    </Section>
  );
}

function DaySummary({ weekday, ranges }: { weekday: number; ranges: HoursRange[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDayName, formatHours } = useHoursFormatter();
  const { fontScale } = useWindowDimensions();
  const isOpen = ranges.length > 0;
  const color = isOpen ? 'foreground' : 'muted';
  const hoursTexts = isOpen ? ranges.map(formatHours) : [t('availability.hours.closed')];
  return (
    <View accessible className="flex-row flex-wrap gap-x-3">
      <Text variant="secondary" weight="semibold" color={color}>
        {formatDayName(weekday)}
      </Text>
      <View
        className="grow flex-row flex-wrap justify-end gap-x-3"
        style={{ flexBasis: HOURS_RANGE_WIDTH * fontScale }}
      >
        {hoursTexts.map((text) => (
          <Text key={text} variant="secondary" color={color} className="text-right">
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}
