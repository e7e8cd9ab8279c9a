import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import type { Instant } from '@/utils/dates';
import type { Formatter } from '@/utils/formatter';
import { groupSlots } from '@/utils/freeDays';

const CELL_CLASSES = { 1: 'w-full', 2: 'w-1/2', 3: 'w-1/3' } as const;

interface SlotGridProps {
  slots: Instant[];
  selectedSlot: Instant | undefined;
  columnCount: keyof typeof CELL_CLASSES;
  formatter: Formatter;
  onSelect: (slot: Instant) => void;
}

export function SlotGrid({
  slots,
  selectedSlot,
  columnCount,
  formatter,
  onSelect,
}: SlotGridProps): ReactElement {
  const { t } = useTranslation();
  const tabStopSlot = selectedSlot ?? slots[0];
  return (
    <View role="radiogroup" aria-label={t('booking.picker.time')} className="gap-3">
      {groupSlots(slots, formatter.timezone).map((group) => (
        <View key={group.dayPart} className="gap-1.5">
          {group.dayPart && (
            <Text variant="secondary" color="muted">
              {t(`booking.picker.${group.dayPart}`)}
            </Text>
          )}
          <View className="-m-1 flex-row flex-wrap">
            {group.slots.map((slot) => (
              <View key={slot} className={`p-1 ${CELL_CLASSES[columnCount]}`}>
                <Chip
                  label={formatter.formatTime(slot)}
                  isSelected={slot === selectedSlot}
                  tabIndex={slot === tabStopSlot ? 0 : -1}
                  onPress={() => onSelect(slot)}
                  className="!px-1"
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}
