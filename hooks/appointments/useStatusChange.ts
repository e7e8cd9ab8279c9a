import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';

import { useOverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { askConfirmation } from '@/stores/confirmation';
import type { Appointment, AppointmentStatus } from '@/types/models';
import { getAppointmentRange } from '@/utils/appointmentTimes';

export type ReversibleStatus = Exclude<AppointmentStatus, 'cancelled'>;

/** A no-show has freed its time, so correcting one asks first if that time was given away. */
export function useStatusChange(
  appointment: Appointment,
): (status: ReversibleStatus) => Promise<void> {
  const { t } = useTranslation();
  const { formatTimeRange } = usePracticeFormatter();
  const { updateRecord } = useWrites();
  const [overlap] = useOverlapCheck(getAppointmentRange(appointment), {
    isEnabled: appointment.status === 'no_show',
  }).overlaps;

  return useAction(async (status: ReversibleStatus) => {
    if (overlap) {
      const isConfirmed = await askConfirmation({
        title: t('errors.code.overlap'),
        message: t('appointments.overlap.title', {
          name: overlap.client_name,
          times: formatTimeRange(overlap.starts_at, overlap.ends_at),
        }),
        confirmLabel: t('appointments.action.confirmOverlap'),
      });
      if (!isConfirmed) return;
    }
    await updateRecord(
      'appointments',
      appointment,
      { status },
      { allow_overlap: Boolean(overlap) },
    );
    void notificationAsync(NotificationFeedbackType.Success);
  }).run;
}
