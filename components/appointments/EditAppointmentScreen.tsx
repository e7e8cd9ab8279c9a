import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppointmentFormLoader } from '@/components/appointments/AppointmentFormLoader';
import { AppointmentSummaryCard } from '@/components/appointments/AppointmentSummaryCard';
import { ClientField } from '@/components/appointments/ClientField';
import { NotifyClientSwitch } from '@/components/appointments/NotifyClientSwitch';
import { SaveAppointmentButton } from '@/components/appointments/SaveAppointmentButton';
import { ServiceField } from '@/components/appointments/ServiceField';
import { WhenField } from '@/components/appointments/WhenField';
import { FormAmountField } from '@/components/form/FormAmountField';
import { FormTextField } from '@/components/form/FormTextField';
import { NotesField } from '@/components/notes/NotesField';
import { SeriesScopeChoice } from '@/components/series/SeriesScopeChoice';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { showSuccess } from '@/hooks/appointments/showSuccess';
import { useAppointmentSelection } from '@/hooks/appointments/useAppointmentSelection';
import { useEditAppointment, type EditedDetails } from '@/hooks/appointments/useEditAppointment';
import { useDraft } from '@/hooks/data/useDraft';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServices } from '@/hooks/data/useServices';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { Appointment, Service } from '@/types/models';
import { createEditSchema, getNotesDraftKey } from '@/utils/appointmentForm';
import { getAppointmentRange, getTimeError } from '@/utils/appointmentTimes';
import { formatAmountInput } from '@/utils/money';

export function EditAppointmentScreen({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <AppointmentFormLoader title={t('appointments.form.editTitle')} appointmentId={appointmentId}>
      {(appointment) => <EditForm appointment={appointment} />}
    </AppointmentFormLoader>
  );
}

function EditForm({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePracticeFormatter();
  const practiceCurrency = usePractitioner().currency;
  const { currency } = appointment;
  const services = (useServices().data ?? []).filter(
    ({ id, archived }) => !archived || id === appointment.service_id,
  );
  const selection = useAppointmentSelection({
    client: { id: appointment.client_id, name: appointment.client_name },
    serviceId: appointment.service_id,
    range: getAppointmentRange(appointment),
  });
  const draft = useDraft(getNotesDraftKey(appointment.id), appointment);
  const { check, scope, notice, save } = useEditAppointment(draft.baseRecord, selection);
  const timeError = getTimeError(selection.range, appointment.status, useNow());

  const isCancelled = appointment.status === 'cancelled';
  const priceCents = isCancelled && !appointment.has_late_fee ? 0 : appointment.price_cents;

  const form = useValidatedForm<Record<keyof EditedDetails, string>, EditedDetails>({
    schema: createEditSchema(currency, locale),
    defaultValues: {
      notes: appointment.notes ?? '',
      cancel_reason: appointment.cancel_reason ?? '',
      price_cents: formatAmountInput(priceCents, currency, locale),
    },
    onSubmit: async (details) => {
      if (!selection.client) return;
      await save(selection.client, details);
      draft.clearDraft();
      showSuccess(t('common.saved'));
      leaveScreen();
    },
  });
  const leaveScreen = useDiscardGuard(
    selection.isChanged || form.formState.isDirty,
    draft.clearDraft,
  );

  function selectService(service: Service): void {
    if (service.id === selection.serviceId) return;
    selection.setService(service);
    // Services are priced in the practice's currency, which an older appointment may not have.
    if (currency !== practiceCurrency) return;
    form.setValue('price_cents', formatAmountInput(service.price_cents, currency, locale));
  }

  return (
    <ModalScreen
      title={t('appointments.form.editTitle')}
      footer={<SaveAppointmentButton form={form} check={check} isDisabled={timeError !== null} />}
    >
      {isCancelled ? (
        <>
          <AppointmentSummaryCard appointment={appointment} />
          <FormTextField
            control={form.control}
            name="cancel_reason"
            label={t('appointments.cancel.reason')}
          />
        </>
      ) : (
        <>
          <ClientField
            choice={selection.client}
            submitCount={form.formState.submitCount}
            onSelect={(choice) => selection.setClient(choice)}
            onClear={() => selection.setClient(null)}
          />
          <ServiceField
            services={services}
            selectedId={selection.serviceId}
            onSelect={selectService}
          />
          <WhenField selection={selection} check={check} error={timeError} />
          <SeriesScopeChoice scope={scope} />
          {notice && <NotifyClientSwitch notice={notice} lastStartsAt={check.lastStartsAt} />}
        </>
      )}
      <FormAmountField
        control={form.control}
        name="price_cents"
        currency={currency}
        label={t(isCancelled ? 'appointments.form.lateFee' : 'appointments.form.price')}
        hint={isCancelled ? t('appointments.form.lateFeeHint') : undefined}
      />
      {!appointment.client_deleted && (
        <NotesField
          control={form.control}
          name="notes"
          label={t('appointments.notes.title')}
          placeholder={t('appointments.notes.placeholder')}
          draft={draft}
        />
      )}
    </ModalScreen>
  );
}
