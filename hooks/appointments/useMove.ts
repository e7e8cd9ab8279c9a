import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useClientNotice, type ClientNotice } from '@/hooks/appointments/useClientNotice';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useMoveCheck } from '@/hooks/appointments/useMoveCheck';
import type { OverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import { useWrites } from '@/hooks/data/useWrites';
import { useSeriesScope, type SeriesScope } from '@/hooks/series/useSeriesScope';
import { useAction } from '@/hooks/useAction';
import type { Appointment } from '@/types/models';
import { buildRange, getAppointmentRange, getRangeMinutes } from '@/utils/appointmentTimes';
import type { Instant } from '@/utils/dates';

export interface Move {
  check: OverlapCheck;
  scope: SeriesScope;
  notice: ClientNotice;
  confirmButton: { label: string; isLoading: boolean; onPress: () => void };
}

/** A move of `appointment` to `startsAt`, with the same duration. */
export function useMove(appointment: Appointment, startsAt: Instant, onSaved: () => void): Move {
  const { t } = useTranslation();
  const { formatDayAndTime } = useDayFormatter();
  const { updateRecord } = useWrites();
  const range = buildRange(startsAt, getRangeMinutes(getAppointmentRange(appointment)));
  const scope = useSeriesScope(appointment);
  const check = useMoveCheck(appointment, range, scope);
  const notice = useClientNotice(appointment.client_id);
  const hasOverlap = check.overlaps.length > 0;

  const save = useAction(async () => {
    await updateRecord(
      'appointments',
      appointment,
      { starts_at: startsAt },
      { allow_overlap: hasOverlap, notify_client: notice.isOn, scope: scope.value },
    );
    showSuccess(t('appointments.move.saved', { date: formatDayAndTime(startsAt) }));
    onSaved();
  });

  return {
    check,
    scope,
    notice,
    confirmButton: {
      label: t(hasOverlap ? 'appointments.move.confirmAnyway' : 'appointments.move.confirm'),
      isLoading: save.isRunning || check.isLoading,
      onPress: () => void save.run(),
    },
  };
}
