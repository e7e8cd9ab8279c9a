import { colors } from '@/constants/tokens';
import { useServices } from '@/hooks/data/useServices';
import type { Appointment } from '@/types/models';

/** A neutral color and no name until the services are known. */
export function useAppointmentService({ service_id }: Pick<Appointment, 'service_id'>): {
  name?: string;
  color: string;
} {
  const service = useServices().data?.find(({ id }) => id === service_id);
  return { name: service?.name, color: service?.colour ?? colors.muted };
}
