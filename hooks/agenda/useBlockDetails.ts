import { colors } from '@/constants/tokens';
import { useGridContext } from '@/hooks/agenda/useGridContext';
import { useIsPending } from '@/hooks/data/useSyncState';
import type { Appointment } from '@/types/models';

export type BlockMark = 'completed' | 'no_show' | 'pending' | 'online' | 'series';

export interface BlockDetails {
  serviceName: string | undefined;
  color: string;
  /** Most important first, since a small block shows only one. */
  marks: BlockMark[];
}

export function useBlockDetails(appointment: Appointment): BlockDetails {
  const service = useGridContext().services?.find(({ id }) => id === appointment.service_id);
  const isPending = useIsPending(appointment.id);
  const marks: BlockMark[] = [];
  if (isPending) marks.push('pending');
  if (appointment.status === 'completed' || appointment.status === 'no_show') {
    marks.push(appointment.status);
  }
  if (appointment.source === 'online') marks.push('online');
  if (appointment.series_id) marks.push('series');

  return {
    serviceName: service?.name,
    color: service?.colour ?? colors.muted,
    marks,
  };
}
