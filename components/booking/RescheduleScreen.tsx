import { Redirect, router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppointmentScreenProps } from '@/components/booking/AppointmentLoader';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { PageHeading } from '@/components/booking/PageHeading';
import { PracticePage } from '@/components/booking/PracticePage';
import { SelectionBar } from '@/components/booking/SelectionBar';
import { SlotPicker } from '@/components/booking/SlotPicker';
import { Button } from '@/components/ui/Button';
import { listRescheduleDaysQueries } from '@/hooks/booking/publicQueries';
import { useAppointmentChange } from '@/hooks/booking/useAppointmentChange';
import { useSlotSelection } from '@/hooks/booking/useSlotSelection';
import { rescheduleClientAppointment } from '@/services/api/publicRequests';
import type { Instant } from '@/utils/dates';

export function RescheduleScreen({ token, appointment }: AppointmentScreenProps): ReactElement {
  const { t } = useTranslation();
  const selection = useSlotSelection(listRescheduleDaysQueries(token, appointment));
  const { run, isRunning, errorMessage } = useAppointmentChange(token, { moved: 'true' });
  const appointmentHref = { pathname: '/booking/[token]', params: { token } };

  if (!appointment.can_reschedule) return <Redirect href={appointmentHref} />;

  function confirmSlot(slot: Instant): void {
    if (slot === appointment.starts_at) router.dismissTo(appointmentHref);
    else void run(() => rescheduleClientAppointment(token, slot));
  }

  const title = t('booking.reschedule.title');
  return (
    <PracticePage
      title={title}
      practitioner={appointment}
      aside={
        <View className="gap-3">
          <PageHeading title={title} message={t('booking.reschedule.current')} />
          <AppointmentSummary
            appointment={appointment}
            footer={
              <Button
                variant="link"
                label={t('booking.reschedule.keep')}
                onPress={() => router.dismissTo(appointmentHref)}
              />
            }
          />
        </View>
      }
      footer={
        selection.isEmpty ? null : (
          <SelectionBar
            slot={selection.slot}
            timezone={appointment.timezone}
            detail={appointment.service_name}
            errorMessage={errorMessage}
            confirmLabel={t('booking.reschedule.confirm')}
            isConfirming={isRunning}
            onConfirm={confirmSlot}
          />
        )
      }
    >
      <SlotPicker practitioner={appointment} selection={selection} />
    </PracticePage>
  );
}
