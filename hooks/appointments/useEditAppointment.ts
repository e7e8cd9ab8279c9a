import type {
  AppointmentSelection,
  ClientChoice,
} from '@/hooks/appointments/useAppointmentSelection';
import { useClientNotice, type ClientNotice } from '@/hooks/appointments/useClientNotice';
import { useMoveCheck } from '@/hooks/appointments/useMoveCheck';
import type { OverlapCheck } from '@/hooks/appointments/useOverlapCheck';
import { useResolveClient } from '@/hooks/appointments/useResolveClient';
import { useClient } from '@/hooks/data/useClients';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useWrites } from '@/hooks/data/useWrites';
import { useSeriesScope, type SeriesScope } from '@/hooks/series/useSeriesScope';
import { showAgendaTime } from '@/stores/agenda';
import type { Appointment } from '@/types/models';
import { getAppointmentRange, isSameInstant, isSameRange } from '@/utils/appointmentTimes';

export type EditedDetails = Pick<Appointment, 'notes' | 'cancel_reason' | 'price_cents'>;

interface AppointmentEdit {
  check: OverlapCheck;
  scope: SeriesScope;
  /** Null when the edit emails nobody: only a new start or a new address does. */
  notice: ClientNotice | null;
  save: (client: ClientChoice, details: EditedDetails) => Promise<void>;
}

/** Without a fee, a cancelled appointment keeps its price. */
function getLateFeeFields(feeCents: number): { has_late_fee: boolean; price_cents?: number } {
  return { has_late_fee: feeCents > 0, price_cents: feeCents > 0 ? feeCents : undefined };
}

/** Checks and saves `selection` as an edit of `appointment`. */
export function useEditAppointment(
  appointment: Appointment,
  selection: AppointmentSelection,
): AppointmentEdit {
  const { timezone } = usePractitioner();
  const { updateRecord } = useWrites();
  const resolveClient = useResolveClient(selection);
  const { range, serviceId } = selection;
  const isSameClient = selection.client?.id === appointment.client_id;
  const hasNewTime = !isSameRange(range, getAppointmentRange(appointment));
  const hasNewStart = !isSameInstant(range.from, appointment.starts_at);
  // A new client takes the appointment out of its series.
  const scope = useSeriesScope(appointment, hasNewTime && isSameClient);
  const check = useMoveCheck(appointment, range, scope);
  const notice = useClientNotice(selection.client?.id);
  const previousEmail = useClient(appointment.client_id).data?.email;
  const hasNewAddress = !isSameClient && notice.client?.email !== previousEmail;

  async function save(client: ClientChoice, details: EditedDetails): Promise<void> {
    await updateRecord(
      'appointments',
      appointment,
      {
        ...details,
        ...(appointment.status === 'cancelled' && getLateFeeFields(details.price_cents)),
        client_id: await resolveClient(client),
        service_id: serviceId,
        starts_at: range.from,
        ends_at: range.to,
        // For its new recipient the appointment is new, so the reminder follows the switch.
        reminder_enabled: hasNewAddress ? notice.isOn : undefined,
      },
      { allow_overlap: check.overlaps.length > 0, notify_client: notice.isOn, scope: scope.value },
    );
    if (hasNewStart) showAgendaTime(range.from, timezone);
  }

  return { check, scope, notice: hasNewStart || hasNewAddress ? notice : null, save };
}
