import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppointmentFormLoader } from '@/components/appointments/AppointmentFormLoader';
import { AppointmentSummaryCard } from '@/components/appointments/AppointmentSummaryCard';
import { NotifyClientSwitch } from '@/components/appointments/NotifyClientSwitch';
import { FormTextField } from '@/components/form/FormTextField';
import { SubmitButton } from '@/components/form/SubmitButton';
import { SeriesScopeChoice } from '@/components/series/SeriesScopeChoice';
import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';
import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useClientNotice } from '@/hooks/appointments/useClientNotice';
import { useWrites } from '@/hooks/data/useWrites';
import { useSeriesScope } from '@/hooks/series/useSeriesScope';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { navigateBack } from '@/services/navigation';
import type { Appointment } from '@/types/models';
import { cancellationSchema } from '@/utils/appointmentForm';

export function CancelAppointmentScreen({
  appointmentId,
}: {
  appointmentId: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <AppointmentFormLoader
      title={t('appointments.cancel.title')}
      appointmentId={appointmentId}
      requiresBooked
    >
      {(appointment) => <CancelForm appointment={appointment} />}
    </AppointmentFormLoader>
  );
}

function CancelForm({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { updateRecord } = useWrites();
  const scope = useSeriesScope(appointment);
  const notice = useClientNotice(appointment.client_id);
  const count = scope.affected.length + 1;

  const form = useValidatedForm<{ cancel_reason: string }, Pick<Appointment, 'cancel_reason'>>({
    schema: cancellationSchema,
    defaultValues: { cancel_reason: '' },
    onSubmit: async ({ cancel_reason }) => {
      await updateRecord(
        'appointments',
        appointment,
        { status: 'cancelled', cancel_reason },
        { notify_client: notice.isOn, scope: scope.value },
      );
      showSuccess(t('appointments.cancel.saved', { count }));
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(form.formState.isDirty);

  return (
    <ModalScreen
      title={t('appointments.cancel.title')}
      footer={
        <>
          <SubmitButton
            form={form}
            variant="danger"
            label={t('appointments.cancel.confirm', { count })}
          />
          <Button variant="plain" label={t('appointments.cancel.keep')} onPress={navigateBack} />
        </>
      }
    >
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="subtitle">
          {t('appointments.cancel.question', { name: appointment.client_name })}
        </Text>
        <Text color="muted">{t('appointments.cancel.final')}</Text>
      </View>
      <AppointmentSummaryCard appointment={appointment} />
      <SeriesScopeChoice scope={scope} />
      <NotifyClientSwitch
        notice={notice}
        lastStartsAt={(scope.affected.at(-1) ?? appointment).starts_at}
      />
      <FormTextField
        control={form.control}
        name="cancel_reason"
        label={t('common.optional', { label: t('appointments.cancel.reason') })}
        placeholder={t('appointments.notes.placeholder')}
      />
    </ModalScreen>
  );
}
