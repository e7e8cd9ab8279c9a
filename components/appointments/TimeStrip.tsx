import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';

/** The tinted footer of an appointment's card. `children` go on its right. */
export function TimeStrip({
  appointment,
  children,
}: {
  appointment: Appointment;
  children?: ReactNode;
}): ReactElement {
  const { formatTimeRange } = usePracticeFormatter();
  const { formatLongDay } = useDayFormatter();
  const isCancelled = appointment.status === 'cancelled';
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 bg-surface-tinted px-4 py-3">
      <View className="shrink">
        <Text variant="subtitle" weight="bold" className={isCancelled ? 'line-through' : ''}>
          {formatTimeRange(appointment.starts_at, appointment.ends_at)}
        </Text>
        <Text variant="secondary" color="muted">
          {formatLongDay(appointment.starts_at)}
        </Text>
      </View>
      {children}
    </View>
  );
}
