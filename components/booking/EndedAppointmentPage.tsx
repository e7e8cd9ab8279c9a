import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PracticePage } from '@/components/booking/PracticePage';
import { Button } from '@/components/ui/Button';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useAppointmentTexts } from '@/hooks/booking/useAppointmentTexts';
import type { ClientAppointment } from '@/types/booking';

export function EndedAppointmentPage({
  appointment,
}: {
  appointment: ClientAppointment;
}): ReactElement {
  const { t } = useTranslation();
  const { describeStart } = useAppointmentTexts(appointment.timezone);
  const state = appointment.status === 'cancelled' ? 'cancelled' : 'past';
  const title = t(`booking.appointment.${state}Title`);
  const time = describeStart(appointment.starts_at, 'long');
  return (
    <PracticePage title={title} practitioner={appointment}>
      <StatusMessage
        icon={state === 'cancelled' ? 'x' : 'clock'}
        title={title}
        message={t(`booking.appointment.${state}Message`, { time })}
      >
        <Button
          label={t('booking.appointment.bookAgain')}
          onPress={() =>
            router.push({ pathname: '/book/[slug]', params: { slug: appointment.slug } })
          }
        />
      </StatusMessage>
    </PracticePage>
  );
}
