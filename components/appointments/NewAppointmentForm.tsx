import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ClientField } from '@/components/appointments/ClientField';
import { NewClientContactFields } from '@/components/appointments/NewClientContactFields';
import { NotifyClientSwitch } from '@/components/appointments/NotifyClientSwitch';
import { SaveAppointmentButton } from '@/components/appointments/SaveAppointmentButton';
import { ServiceField } from '@/components/appointments/ServiceField';
import { WhenField } from '@/components/appointments/WhenField';
import { NotesField } from '@/components/notes/NotesField';
import { RepeatRow } from '@/components/series/RepeatRow';
import { SeriesLengthFields } from '@/components/series/SeriesLengthFields';
import { SeriesPreview } from '@/components/series/SeriesPreview';
import { SeriesSubmitButton } from '@/components/series/SeriesSubmitButton';
import { ModalScreen } from '@/components/ui/ModalScreen';
import {
  useAppointmentSelection,
  type ClientChoice,
} from '@/hooks/appointments/useAppointmentSelection';
import { useDefaultStart, type StartParameters } from '@/hooks/appointments/useDefaultStart';
import { useNewAppointment } from '@/hooks/appointments/useNewAppointment';
import { useDraft } from '@/hooks/data/useDraft';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useNow } from '@/hooks/useNow';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import type { Client, Service } from '@/types/models';
import {
  createNewAppointmentSchema,
  findActiveService,
  type NewAppointmentFields,
  type NewAppointmentValues,
} from '@/utils/appointmentForm';
import { buildRange, getTimeError } from '@/utils/appointmentTimes';
import { getFullName } from '@/utils/text';

interface NewAppointmentFormProps {
  services: Service[];
  defaultService: Service;
  defaultClient: Client | undefined;
  startParameters: StartParameters;
}

export function NewAppointmentForm({
  services,
  defaultService,
  defaultClient,
  startParameters,
}: NewAppointmentFormProps): ReactElement {
  const { t } = useTranslation();
  const { country } = usePractitioner();
  const startsAt = useDefaultStart(startParameters, defaultService.duration_min);
  const selection = useAppointmentSelection({
    client: defaultClient ? { id: defaultClient.id, name: getFullName(defaultClient) } : null,
    serviceId: defaultService.id,
    range: buildRange(startsAt, defaultService.duration_min),
  });
  const timeError = getTimeError(selection.range, 'booked', useNow());
  // Keyed by client, so that a restored draft never lands on someone else's appointment.
  const draft = useDraft(
    `new-appointment-notes/${selection.client?.id ?? 'new-client'}`,
    { notes: null, client_id: selection.client?.id },
    selection.client?.id ? undefined : selection.client?.name,
  );

  const form = useValidatedForm<NewAppointmentValues, NewAppointmentFields>({
    schema: createNewAppointmentSchema(country),
    defaultValues: { phone: '', email: '', notes: '' },
    onSubmit: saveAppointment,
  });
  const emailText = useWatch({ control: form.control, name: 'email' });
  const { check, notice, intervalWeeks, setIntervalWeeks, plan, save } = useNewAppointment(
    selection,
    emailText,
  );
  const leaveScreen = useDiscardGuard(
    selection.isChanged || intervalWeeks !== null || form.formState.isDirty,
    draft.clearDraft,
  );

  async function saveAppointment(fields: NewAppointmentFields): Promise<void> {
    if (!selection.client) return;
    await save(selection.client, fields);
    draft.clearDraft();
    leaveScreen();
  }

  function clearClient(): void {
    draft.clearDraft();
    form.resetField('phone');
    form.resetField('email');
    selection.setClient(null);
  }

  function selectClient(choice: ClientChoice, client?: Client): void {
    selection.setClient(choice);
    const lastService = findActiveService(services, client?.last_service_id);
    if (lastService) selection.suggestService(lastService);
  }

  return (
    <ModalScreen
      title={t('appointments.form.newTitle')}
      footer={
        intervalWeeks === null ? (
          <SaveAppointmentButton form={form} check={check} isDisabled={timeError !== null} />
        ) : (
          <SeriesSubmitButton form={form} plan={plan} />
        )
      }
    >
      <ClientField
        choice={selection.client}
        submitCount={form.formState.submitCount}
        onSelect={selectClient}
        onClear={clearClient}
      />
      <ServiceField
        services={services}
        selectedId={selection.serviceId}
        onSelect={selection.setService}
      />
      <WhenField selection={selection} check={check} error={timeError}>
        <RepeatRow intervalWeeks={intervalWeeks} onChange={setIntervalWeeks} />
      </WhenField>
      {intervalWeeks !== null && (
        <>
          <SeriesLengthFields plan={plan} />
          <SeriesPreview plan={plan} />
        </>
      )}
      {selection.client && !selection.client.id && <NewClientContactFields form={form} />}
      <NotifyClientSwitch
        notice={notice}
        lastStartsAt={plan.keptOccurrences.at(-1)?.starts_at ?? selection.range.from}
      />
      {selection.client && (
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
