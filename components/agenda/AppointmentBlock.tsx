import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { shallow } from 'zustand/shallow';

import { BlockFace } from '@/components/agenda/BlockFace';
import { TapTarget } from '@/components/agenda/TapTarget';
import { useBlockDetails } from '@/hooks/agenda/useBlockDetails';
import { useBlockFrame } from '@/hooks/agenda/useBlockFrame';
import { useBlockGesture } from '@/hooks/agenda/useBlockGesture';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import type { GridDrag } from '@/hooks/agenda/useGridDrag';
import { useAgendaStore } from '@/stores/agenda';
import type { Block } from '@/utils/agendaLayout';
import type { LocalDate } from '@/utils/dates';

interface AppointmentBlockProps {
  block: Block;
  date: LocalDate;
  columnIndex: number;
  drag: GridDrag;
}

/** Each layout of a day creates new `Block` objects, most of them with the same values. */
function arePropsEqual(previous: AppointmentBlockProps, next: AppointmentBlockProps): boolean {
  return (
    shallow(previous.block, next.block) && shallow(previous, { ...next, block: previous.block })
  );
}

export const AppointmentBlock = memo(function AppointmentBlock({
  drag,
  ...location
}: AppointmentBlockProps): ReactElement {
  const { appointment } = location.block;
  const { t } = useTranslation();
  const { formatter } = useGridContext();
  const details = useBlockDetails(appointment);
  const { frame, size } = useBlockFrame(location.block);
  const gesture = useBlockGesture(location, drag);
  const isLifted = useAgendaStore((state) => state.move?.appointment.id === appointment.id);

  const label = [
    appointment.client_name,
    formatter.formatInstantDate(appointment.starts_at, 'long'),
    formatter.formatTimeRange(appointment.starts_at, appointment.ends_at),
    details.serviceName,
    t(`agenda.paymentState.${appointment.payment_state}`),
    ...details.marks.map((mark) => t(`agenda.mark.${mark}`)),
  ];
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        testID={`block-${appointment.id}`}
        style={{ position: 'absolute', opacity: isLifted ? 0.35 : 1, ...frame }}
      >
        <TapTarget
          role="button"
          aria-label={label.filter(Boolean).join(', ')}
          accessibilityActions={
            appointment.status === 'booked' ? [{ name: 'move', label: t('agenda.move') }] : []
          }
          onAccessibilityAction={() => router.push(`/move-appointment/${appointment.id}`)}
          onTap={() => router.push(`/appointment/${appointment.id}`)}
          className="flex-1 active:opacity-70"
        >
          <BlockFace appointment={appointment} details={details} size={size} />
        </TapTarget>
      </View>
    </GestureDetector>
  );
}, arePropsEqual);
