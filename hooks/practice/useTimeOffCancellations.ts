import { useState } from 'react';

import { useClients } from '@/hooks/data/useClients';
import { useUpcomingAppointments } from '@/hooks/practice/useCoveredAppointments';
import { useSessionManager } from '@/hooks/session/useSessionManager';
import type { Appointment, TimeOff } from '@/types/models';

export interface Cancellation {
  appointment: Appointment;
  isEmailed: boolean;
  phone: string | null;
}

/** Whether the client was emailed, by appointment id. */
type EmailFlags = Record<string, boolean>;

interface TimeOffCancellations {
  /** Those that have not started, earliest first. */
  cancellations: Cancellation[];
  /** Resolves once the flags are on disk. */
  saveEmailFlags: (newFlags: EmailFlags) => Promise<void>;
}

/** The appointments that this phone cancelled for `timeOff`. The list survives a restart. */
export function useTimeOffCancellations(timeOff: TimeOff): TimeOffCancellations {
  const sessionManager = useSessionManager();
  const [{ preferences }] = useState(() => sessionManager.getAccount());
  const storageKey = `time-off-cancellations/${timeOff.id}`;
  const [emailFlags, setEmailFlags] = useState(
    () => JSON.parse(preferences.get(storageKey) ?? '{}') as EmailFlags,
  );
  const { data: clients = [] } = useClients();
  const { data: appointments = [] } = useUpcomingAppointments({
    from: timeOff.starts_at,
    to: timeOff.ends_at,
  });

  async function saveEmailFlags(newFlags: EmailFlags): Promise<void> {
    const nextFlags = { ...emailFlags, ...newFlags };
    await preferences.set(storageKey, JSON.stringify(nextFlags));
    setEmailFlags(nextFlags);
  }

  const cancellations = appointments.flatMap((appointment) => {
    const isEmailed = emailFlags[appointment.id];
    if (appointment.status !== 'cancelled' || isEmailed === undefined) return [];
    const client = clients.find(({ id }) => id === appointment.client_id);
    return { appointment, isEmailed, phone: appointment.booked_phone ?? client?.phone ?? null };
  });
  return { cancellations, saveEmailFlags };
}
