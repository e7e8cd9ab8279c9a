import type {
  AppointmentSelection,
  ClientChoice,
} from '@/hooks/appointments/useAppointmentSelection';
import { useWrites } from '@/hooks/data/useWrites';
import { splitFullName, type ContactFields } from '@/utils/appointmentForm';

/** The id of the chosen client. A new one is created and selected, so a retry adds no duplicate. */
export function useResolveClient({
  setClient,
}: AppointmentSelection): (client: ClientChoice, contact?: ContactFields) => Promise<string> {
  const { createRecord } = useWrites();
  return async (client, contact) => {
    if (client.id) return client.id;
    const { id } = await createRecord('clients', { ...splitFullName(client.name), ...contact });
    setClient({ ...client, id });
    return id;
  };
}
