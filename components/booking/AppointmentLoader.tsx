import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import { EndedAppointmentPage } from '@/components/booking/EndedAppointmentPage';
import { PageQueryContent } from '@/components/booking/PageQueryContent';
import { getAppointmentQuery } from '@/hooks/booking/publicQueries';
import { useNow } from '@/hooks/useNow';
import type { ClientAppointment } from '@/types/booking';

export interface AppointmentScreenProps {
  token: string;
  appointment: ClientAppointment;
}

/** Renders `Screen` with the appointment of the URL's token, until it is cancelled or over. */
export function AppointmentLoader({
  Screen,
}: {
  Screen: ComponentType<AppointmentScreenProps>;
}): ReactElement {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useQuery(getAppointmentQuery(token));
  const now = useNow();
  return (
    <PageQueryContent query={query}>
      {(appointment) =>
        appointment.status === 'booked' && new Date(appointment.ends_at) > now ? (
          <Screen token={token} appointment={appointment} />
        ) : (
          <EndedAppointmentPage appointment={appointment} />
        )
      }
    </PageQueryContent>
  );
}
