import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentActions } from '@/components/appointments/AppointmentActions';
import { AppointmentCard } from '@/components/appointments/AppointmentCard';
import { AppointmentOptions } from '@/components/appointments/AppointmentOptions';
import { BookedAsCard } from '@/components/appointments/BookedAsCard';
import { PreviousNote } from '@/components/appointments/PreviousNote';
import { NotesCard } from '@/components/notes/NotesCard';
import { AppointmentPaymentActions } from '@/components/payments/AppointmentPaymentActions';
import { AppointmentPayments } from '@/components/payments/AppointmentPayments';
import { ClientNotToldNotice } from '@/components/sync/ClientNotToldNotice';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PageHeader } from '@/components/ui/PageHeader';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { DetailSkeleton } from '@/components/ui/Skeleton';
import { useMarkSeen } from '@/hooks/appointments/useMarkSeen';
import { useAppointment } from '@/hooks/data/useAppointments';
import { useClient } from '@/hooks/data/useClients';
import type { Appointment } from '@/types/models';
import { getNotesDraftKey } from '@/utils/appointmentForm';

export function AppointmentDetailScreen({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);
  const editButton = (
    <IconButton
      icon="edit-2"
      label={t('common.edit')}
      onPress={() => router.push(`/edit-appointment/${appointmentId}`)}
    />
  );
  return (
    <Screen
      header={<PageHeader title={t('appointments.title')} action={query.data && editButton} />}
      footer={query.data && <AppointmentPaymentActions appointment={query.data} />}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {(appointment) => <AppointmentDetail appointment={appointment} />}
      </QueryContent>
    </Screen>
  );
}

function AppointmentDetail({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const client = useClient(appointment.client_id).data;
  useMarkSeen(appointment);

  return (
    <>
      <AppointmentCard appointment={appointment} client={client} />
      <ClientNotToldNotice appointmentId={appointment.id} />
      {appointment.email_failed && client && (
        <Notice
          tone="error"
          title={t('appointments.emailFailed.title')}
          message={t('appointments.emailFailed.message')}
          action={{
            label: t('appointments.emailFailed.action'),
            onPress: () => router.push(`/edit-client/${client.id}`),
          }}
        />
      )}
      {appointment.cancel_reason ? (
        <Notice
          icon="x-circle"
          message={t('appointments.cancelReason', { reason: appointment.cancel_reason })}
        />
      ) : null}
      <AppointmentActions appointment={appointment} />
      {client && <BookedAsCard appointment={appointment} client={client} />}
      {!appointment.client_deleted && (
        <Section title={t('appointments.notes.title')} icon="lock">
          <NotesCard
            notes={appointment.notes ?? ''}
            placeholder={t('appointments.notes.add')}
            draftKey={getNotesDraftKey(appointment.id)}
            onPress={() => router.push(`/edit-appointment-notes/${appointment.id}`)}
          />
          <PreviousNote appointment={appointment} />
        </Section>
      )}
      <AppointmentPayments appointment={appointment} />
      {client && <AppointmentOptions appointment={appointment} client={client} />}
    </>
  );
}
