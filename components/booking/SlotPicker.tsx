import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { CallRow } from '@/components/booking/CallRow';
import { IconLine } from '@/components/booking/IconLine';
import { MonthDayPicker } from '@/components/booking/MonthDayPicker';
import { SlotGrid } from '@/components/booking/SlotGrid';
import { SlotPickerSkeleton } from '@/components/booking/SlotPickerSkeleton';
import { WeekDayPicker } from '@/components/booking/WeekDayPicker';
import { LoadError } from '@/components/ui/LoadError';
import { Section } from '@/components/ui/Section';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useIsWideLayout } from '@/hooks/booking/useIsWideLayout';
import type { SlotSelection } from '@/hooks/booking/useSlotSelection';
import { useFormatter } from '@/hooks/useFormatter';
import type { PublicPractitioner } from '@/types/booking';
import { getTimezoneCity } from '@/utils/dates';
import { capitalize } from '@/utils/text';

/** As many as fit beside the month without scrolling. */
const MAX_SINGLE_COLUMN_SLOT_COUNT = 7;

interface SlotPickerProps {
  practitioner: PublicPractitioner;
  selection: SlotSelection;
}

/** The day and time picker of booking and of rescheduling. */
export function SlotPicker({ practitioner, selection }: SlotPickerProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const formatter = useFormatter(practitioner.timezone);
  const { freeDays, isEmpty, day, slot, selectDate, selectSlot } = selection;

  if (freeDays.error) return <LoadError error={freeDays.error} onRetry={freeDays.refetch} />;
  if (isEmpty) {
    return (
      <StatusMessage
        icon="calendar"
        title={t('booking.picker.noSlotsTitle')}
        message={t('booking.picker.noSlotsMessage')}
      >
        <CallRow practitioner={practitioner} />
      </StatusMessage>
    );
  }
  if (!day) return <SlotPickerSkeleton />;

  const city = getTimezoneCity(practitioner.timezone);
  const dayProps = { days: freeDays.days, selectedDate: day.date, formatter, onSelect: selectDate };
  const gridProps = { slots: day.slots, selectedSlot: slot, formatter, onSelect: selectSlot };

  if (isWide) {
    return (
      <View className="flex-row gap-8">
        <View className="flex-1 gap-5">
          <MonthDayPicker {...dayProps} />
          <IconLine icon="globe" text={t('booking.picker.timezoneNote', { city })} />
        </View>
        <View className="w-[208px] gap-3">
          <Text role="heading" aria-level={2} variant="heading">
            {capitalize(formatter.formatDate(day.date, 'medium'))}
          </Text>
          {/* The padding keeps the focus ring inside the scrolling area. */}
          <ScrollView
            key={day.date}
            className="-mx-1.5 max-h-[420px]"
            contentContainerStyle={{ padding: 6 }}
          >
            <SlotGrid
              {...gridProps}
              columnCount={day.slots.length > MAX_SINGLE_COLUMN_SLOT_COUNT ? 2 : 1}
            />
          </ScrollView>
        </View>
      </View>
    );
  }

  return (
    <>
      <WeekDayPicker {...dayProps} />
      <Section
        title={capitalize(formatter.formatDate(day.date, 'long'))}
        trailing={
          <Text variant="secondary" color="muted" className="shrink text-right">
            {t('booking.picker.timezone', { city })}
          </Text>
        }
      >
        <SlotGrid {...gridProps} columnCount={3} />
      </Section>
    </>
  );
}
