import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/hooks/appointments/showSuccess';
import type {
  AppointmentSelection,
  ClientChoice,
} from '@/hooks/appointments/useAppointmentSelection';
import { useClientNotice, type ClientNotice } from '@/hooks/appointments/useClientNotice';
import { useDayFormatter } from '@/hooks/appointments/useDayFormatter';
import { useOverlapCheck, type OverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import { useResolveClient } from '@/hooks/appointments/useResolveClient';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useSeriesPlan, type SeriesPlan } from '@/hooks/series/useSeriesPlan';
import { showAgendaTime } from '@/stores/agenda';
import type { NewAppointmentFields } from '@/utils/appointmentForm';
import { getRangeMinutes } from '@/utils/appointmentTimes';
import { buildNewRecipient } from '@/utils/clientNotice';
import { toLocalDate } from '@/utils/dates';

interface NewAppointment {
  check: OverlapCheck;
  notice: ClientNotice;
  /** Null for a single appointment. */
  intervalWeeks: number | null;
  setIntervalWeeks: (intervalWeeks: number | null) => void;
  plan: SeriesPlan;
  save: (client: ClientChoice, fields: NewAppointmentFields) => Promise<void>;
}

/** Checks and saves `selection` as one appointment or as a series. `emailText` is a new client's. */
export function useNewAppointment(
  selection: AppointmentSelection,
  emailText: string,
): NewAppointment {
  const { t } = useTranslation();
  const { timezone } = usePractitioner();
  const { formatDayAndTime } = useDayFormatter();
  const { createRecord } = useWrites();
  const resolveClient = useResolveClient(selection);
  const [intervalWeeks, setIntervalWeeks] = useState<number | null>(null);
  const { range, serviceId } = selection;
  const isRangeValid = getRangeMinutes(range) > 0;
  const check = useOverlapCheck(range, { isEnabled: isRangeValid });
  const notice = useClientNotice(
    selection.client?.id,
    selection.client ? buildNewRecipient(selection.client.name, emailText) : undefined,
  );
  const slotFields = { service_id: serviceId, starts_at: range.from, ends_at: range.to };
  const plan = useSeriesPlan({
    url: '/series',
    fields: { ...slotFields, interval_weeks: intervalWeeks },
    recurrence: { firstDate: toLocalDate(range.from, timezone), intervalWeeks: intervalWeeks ?? 1 },
    isEnabled: intervalWeeks !== null && isRangeValid,
  });

  async function save(
    client: ClientChoice,
    { notes, ...contact }: NewAppointmentFields,
  ): Promise<void> {
    const fields = { client_id: await resolveClient(client, contact), notes };
    if (intervalWeeks !== null) return plan.save({ ...fields, notify_client: notice.isOn });

    const { id } = await createRecord(
      'appointments',
      { ...slotFields, ...fields },
      { allow_overlap: check.overlaps.length > 0, notify_client: notice.isOn },
    );
    showAgendaTime(range.from, timezone);
    showSuccess(
      t('appointments.form.saved', { name: client.name, date: formatDayAndTime(range.from) }),
      () => router.push(`/appointment/${id}`),
    );
  }

  return { check, notice, intervalWeeks, setIntervalWeeks, plan, save };
}
