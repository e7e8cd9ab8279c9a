import { useEffect, useEffectEvent } from 'react';

import { useWrites } from '@/hooks/data/useWrites';
import { useAction } from '@/hooks/useAction';
import type { Appointment } from '@/types/models';

/** Takes an appointment that is on screen off the list of unseen online changes. */
export function useMarkSeen(appointment: Appointment): void {
  const { run: markSeen } = useAction(useWrites().markSeen);
  const handleUnseenChange = useEffectEvent(() => markSeen([appointment]));
  useEffect(() => {
    if (appointment.unseen_change) void handleUnseenChange();
  }, [appointment.unseen_change]);
}
