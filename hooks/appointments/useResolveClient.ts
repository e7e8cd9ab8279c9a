import type {
  AppointmentSelection,
  ClientChoice,
} from '@/hooks/appointments/useAppointmentSelection';
import { useWrites } from '@/hooks/data/useWrites';
import { splitFullName } from '@/utils/appointmentForm';

/** The id of the chosen client. A new one is created and selected, so a retry adds no duplicate. */
export function useResolveClient({
  setClient,
}: AppointmentSelection): (client: ClientChoice) => Promise<string> {
  const { createRecord } = useWrites();
  return async (client) => {
    if (client.id) return client.id;
    const { id } = await createRecord('clients', splitFullName(client.name));
    setClient({ ...client, id });
    return id;
  };
}
