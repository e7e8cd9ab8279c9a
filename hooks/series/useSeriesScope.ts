import { useState } from 'react';

import { useClientAppointments } from '@/hooks/data/useAppointments';
import type { Appointment, Schemas } from '@/types/models';
import { listFollowingOccurrences } from '@/utils/appointmentEffects';
import { compareByStart } from '@/utils/appointmentFilter';

type Scope = Schemas['SeriesScope'];

export interface SeriesScope {
  value: Scope;
  setValue: (scope: Scope) => void;
  /** The later booked occurrences, earliest first. Without any, there is no choice to offer. */
  following: Appointment[];
  /** Those of `following` that change with the appointment. */
  affected: Appointment[];
}

/** The choice between "this one" and "this and following". */
export function useSeriesScope(appointment: Appointment, isEnabled = true): SeriesScope {
  const [choice, setValue] = useState<Scope>('this');
  const history = useClientAppointments(appointment.client_id).data ?? [];
  const following = isEnabled
    ? listFollowingOccurrences(appointment, history).sort(compareByStart)
    : [];
  const value = following.length > 0 ? choice : 'this';
  return { value, setValue, following, affected: value === 'following' ? following : [] };
}
