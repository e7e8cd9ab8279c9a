import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentScreenProps } from '@/components/booking/AppointmentLoader';
import { AppointmentSummary } from '@/components/booking/AppointmentSummary';
import { CalendarRow } from '@/components/booking/CalendarRow';
import { CallRow } from '@/components/booking/CallRow';
import { CutoffNote } from '@/components/booking/CutoffNote';
import { LinkRow } from '@/components/booking/LinkRow';
import { PageHeading } from '@/components/booking/PageHeading';
import { PracticePage } from '@/components/booking/PracticePage';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { toLocalDate } from '@/utils/dates';

/** The page behind the link in emails. Opening it changes nothing. */
export function AppointmentScreen({ token, appointment }: AppointmentScreenProps): ReactElement {
  const { t } = useTranslation();
  const { moved } = useLocalSearchParams<{ moved?: string }>();
  const date = toLocalDate(appointment.starts_at, appointment.timezone);
  const title = t('booking.appointment.title');
  return (
    <PracticePage title={title} practitioner={appointment}>
      <PageHeading title={title} />
      {moved ? <Notice tone="success" message={t('booking.appointment.moved')} /> : null}
      <AppointmentSummary appointment={appointment} />
      {!appointment.can_cancel && (
        <Notice
          tone="warning"
          title={t('booking.appointment.tooLateTitle')}
          message={t('booking.appointment.tooLateMessage', { name: appointment.display_name })}
        />
      )}
      {!appointment.can_reschedule && <CallRow practitioner={appointment} />}
      <RowGroup>
        <CalendarRow token={token} />
        {appointment.can_reschedule && (
          <LinkRow
            href={{ pathname: '/booking/[token]/reschedule', params: { token, date } }}
            icon="clock"
            title={t('booking.appointment.reschedule')}
          />
        )}
        {appointment.can_cancel && (
          <LinkRow
            href={{ pathname: '/booking/[token]/cancel', params: { token } }}
            icon="x"
            title={t('booking.appointment.cancel')}
            isDestructive
          />
        )}
      </RowGroup>
      {appointment.can_cancel && (
        <CutoffNote cutoffHours={appointment.cancel_cutoff_h} hasPassed={false} />
      )}
    </PracticePage>
  );
}
