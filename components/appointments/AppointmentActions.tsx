import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { shadows } from '@/constants/tokens';
import { useBookAgain } from '@/hooks/appointments/useBookAgain';
import { useStatusChange } from '@/hooks/appointments/useStatusChange';
import { useNow } from '@/hooks/useNow';
import type { Appointment, AppointmentStatus } from '@/types/models';
import { hasStarted } from '@/utils/appointmentTimes';

const ICONS = {
  completed: 'check-circle',
  no_show: 'user-x',
  booked: 'rotate-ccw',
  move: 'move',
  cancel: 'x-circle',
  bookAgain: 'plus-circle',
} as const satisfies Record<string, IconName>;

type ActionName = keyof typeof ICONS;

const ACTIONS_BY_STATUS: Record<AppointmentStatus, ActionName[]> = {
  booked: ['completed', 'move', 'no_show', 'cancel'],
  completed: ['booked', 'no_show', 'bookAgain'],
  no_show: ['booked', 'completed', 'bookAgain'],
  cancelled: ['bookAgain'],
};

export function AppointmentActions({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement | null {
  const { t } = useTranslation();
  const changeStatus = useStatusChange(appointment);
  const bookAgain = useBookAgain(appointment);
  const isStarted = hasStarted(appointment.starts_at, useNow());
  const names = ACTIONS_BY_STATUS[appointment.status].filter(
    (name) => name !== 'bookAgain' || !appointment.client_deleted,
  );
  if (names.length === 0) return null;

  function runAction(name: ActionName): void {
    if (name === 'bookAgain') bookAgain();
    else if (name === 'move' || name === 'cancel')
      router.push(`/${name}-appointment/${appointment.id}`);
    else void changeStatus(name);
  }

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        {names.map((name) => {
          const isDisabled = !isStarted && (name === 'completed' || name === 'no_show');
          const color = name === 'cancel' ? 'danger' : 'foreground';
          return (
            <Pressable
              key={name}
              role="button"
              disabled={isDisabled}
              onPress={() => runAction(name)}
              className={`min-h-14 min-w-[22%] grow items-center justify-center gap-0.5 rounded-control bg-surface px-1 py-2 ${isDisabled ? 'opacity-40' : 'active:opacity-60'}`}
              style={{ boxShadow: shadows.card }}
            >
              <Icon name={ICONS[name]} size={20} color={color} />
              <Text variant="caption" weight="medium" color={color}>
                {t(`appointments.action.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
      {appointment.status === 'booked' && !isStarted && (
        <Text variant="caption" color="muted" className="text-center">
          {t('appointments.action.notStarted')}
        </Text>
      )}
    </View>
  );
}
