import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClientNotice } from '@/hooks/appointments/useClientNotice';
import { useClients } from '@/hooks/data/useClients';
import { useWrites } from '@/hooks/data/useWrites';
import {
  useTimeOffCancellations,
  type Cancellation,
} from '@/hooks/practice/useTimeOffCancellations';
import { useAction } from '@/hooks/useAction';
import { askConfirmation } from '@/stores/confirmation';
import type { Appointment, TimeOff } from '@/types/models';
import { getEmailBlocker, isEmailShared } from '@/utils/clientNotice';

interface BulkCancellation {
  getNotice: (appointment: Appointment) => ClientNotice;
  cancelAll: (appointments: Appointment[]) => Promise<void>;
  /** False until the clients are known, since they decide who is emailed. */
  isReady: boolean;
  /** Includes those confirmed before the screen opened. */
  cancellations: Cancellation[];
}

/** Cancels several appointments, each with its own "Email the client" choice. */
export function useBulkCancellation(timeOff: TimeOff): BulkCancellation {
  const { t } = useTranslation();
  const { data: clients } = useClients();
  const { updateRecord } = useWrites();
  const [choiceById, setChoiceById] = useState<Record<string, boolean>>({});
  const { cancellations, saveEmailFlags } = useTimeOffCancellations(timeOff);

  function getNotice({ id, client_id }: Appointment): ClientNotice {
    const client = clients?.find((other) => other.id === client_id);
    const isShared = client !== undefined && isEmailShared(client, clients ?? []);
    const canEmail = client !== undefined && getEmailBlocker(client) === null;
    return {
      client,
      isShared,
      isOn: canEmail && (choiceById[id] ?? !isShared),
      setIsOn: (isOn) => setChoiceById((choices) => ({ ...choices, [id]: isOn })),
    };
  }

  /** A client's email is deferred until their last cancellation, so that it lists every date. */
  async function cancelAppointment(
    appointment: Appointment,
    laterAppointments: Appointment[],
  ): Promise<void> {
    const { isOn } = getNotice(appointment);
    const hasLaterNotice = laterAppointments.some(
      (other) => other.client_id === appointment.client_id && getNotice(other).isOn,
    );
    await updateRecord(
      'appointments',
      appointment,
      { status: 'cancelled' },
      { notify_client: isOn, defer_notice: hasLaterNotice },
    );
  }

  const { run: cancelAll } = useAction(async (appointments: Appointment[]) => {
    const isConfirmed = await askConfirmation({
      title: t('availability.covered.confirmTitle', { count: appointments.length }),
      message: t('availability.covered.confirmMessage', {
        names: [...new Set(appointments.map(({ client_name }) => client_name))].join(', '),
      }),
      confirmLabel: t('availability.covered.confirm'),
      cancelLabel: t('common.back'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await saveEmailFlags(
      Object.fromEntries(appointments.map((record) => [record.id, getNotice(record).isOn])),
    );
    await Promise.all(
      appointments.map((record, index) => cancelAppointment(record, appointments.slice(index + 1))),
    );
  });

  return { getNotice, cancelAll, isReady: clients !== undefined, cancellations };
}
