import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useOpeningSchedule } from '@/hooks/agenda/useOpeningSchedule';
import { useAgendaRange } from '@/hooks/data/useAgenda';
import { useNow } from '@/hooks/useNow';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { TimeRange } from '@/utils/appointmentFilter';
import { getRangeMinutes, isSameInstant } from '@/utils/appointmentTimes';
import { toLocalDate, type Instant } from '@/utils/dates';
import { listFreeTimes } from '@/utils/freeTimes';

interface FreeTimeChipsProps {
  /** Gives the date, the duration and the selected start. */
  range: TimeRange;
  movedId: string;
  onSelect: (startsAt: Instant) => void;
}

export function FreeTimeChips({
  range,
  movedId,
  onSelect,
}: FreeTimeChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const { timezone, formatTime } = usePracticeFormatter();
  const now = useNow();
  const schedule = useOpeningSchedule();
  const date = toLocalDate(range.from, timezone);
  const appointments = useAgendaRange(date, date).data?.filter(({ id }) => id !== movedId);
  if (!schedule || !appointments) return null;

  const starts = listFreeTimes({
    date,
    durationMin: getRangeMinutes(range),
    now,
    appointments,
    schedule,
  });
  const title = t('appointments.move.freeTimes');
  return (
    <Section title={title}>
      {starts.length === 0 ? (
        <Text variant="secondary" color="muted">
          {t('appointments.move.noFreeTimes')}
        </Text>
      ) : (
        // One row, so that the email switch stays in view however many times are free.
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label={title}
          showsHorizontalScrollIndicator={false}
          className="-mx-5"
          contentContainerClassName="gap-2 px-5"
        >
          {starts.map((start) => (
            <Chip
              key={start}
              label={formatTime(start)}
              isSelected={isSameInstant(start, range.from)}
              onPress={() => onSelect(start)}
            />
          ))}
        </ScrollView>
      )}
    </Section>
  );
}
