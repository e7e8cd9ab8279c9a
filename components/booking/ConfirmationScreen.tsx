import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentScreenProps } from '@/components/booking/AppointmentLoader';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { CalendarRow } from '@/components/booking/CalendarRow';
import { CutoffNote } from '@/components/booking/CutoffNote';
import { LinkRow } from '@/components/booking/LinkRow';
import { PracticePage } from '@/components/booking/PracticePage';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { useBookingSessionStore } from '@/stores/bookingSession';

export function ConfirmationScreen({ token, appointment }: AppointmentScreenProps): ReactElement {
  const { t } = useTranslation();
  const confirmation = useBookingSessionStore((session) => session.confirmation);
  const appointmentHref = { pathname: '/booking/[token]', params: { token } };

  // Only the tab that booked knows the email address.
  if (confirmation?.token !== token) return <Redirect href={appointmentHref} />;

  const title = t('booking.confirmed.title');
  return (
    <PracticePage title={title} practitioner={appointment}>
      <StatusMessage
        icon="check"
        tone="success"
        title={title}
        message={t('booking.confirmed.emailSent', { email: confirmation.email })}
      />
      {confirmation.isEarlierRequest && (
        <Notice tone="warning" message={t('booking.confirmed.earlierRequest')} />
      )}
      <AppointmentSummary appointment={appointment} />
      <RowGroup>
        <CalendarRow token={token} />
        <LinkRow href={appointmentHref} icon="edit-2" title={t('booking.confirmed.manage')} />
      </RowGroup>
      <CutoffNote cutoffHours={appointment.cancel_cutoff_h} hasPassed={!appointment.can_cancel} />
    </PracticePage>
  );
}
