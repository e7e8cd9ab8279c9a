import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { FREE_DAYS_KEY, getAppointmentQuery } from '@/hooks/booking/publicQueries';
import { useAction } from '@/hooks/useAction';
import { describeError } from '@/translation/describeError';
import type { ClientAppointment } from '@/types/booking';

interface AppointmentChange {
  run: (sendRequest: () => Promise<ClientAppointment>) => Promise<void>;
  isRunning: boolean;
  errorMessage: string | null;
}

/** Sends a cancellation or a move, then returns to the appointment's page with `resultParams`. */
export function useAppointmentChange(
  token: string,
  resultParams: Record<string, string> = {},
): AppointmentChange {
  const queryClient = useQueryClient();
  const { queryKey } = getAppointmentQuery(token);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const action = useAction(
    async (sendRequest: () => Promise<ClientAppointment>) => {
      setErrorMessage(null);
      queryClient.setQueryData(queryKey, await sendRequest());
      router.dismissTo({ pathname: '/booking/[token]', params: { token, ...resultParams } });
      void queryClient.invalidateQueries({ queryKey: FREE_DAYS_KEY, refetchType: 'none' });
    },
    (error) => {
      setErrorMessage(describeError(error));
      // A refusal means that the cut-off has passed, or that the slots on screen are out of date.
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: FREE_DAYS_KEY });
    },
  );

  return { ...action, errorMessage };
}
