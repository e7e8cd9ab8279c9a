import type { ReactElement, ReactNode } from 'react';

import { SummaryCard } from '@/components/booking/SummaryCard';
import type { ClientAppointment } from '@/types/booking';

export function AppointmentSummary({
  appointment,
  footer,
}: {
  appointment: ClientAppointment;
  footer?: ReactNode;
}): ReactElement {
  return (
    <SummaryCard
      startsAt={appointment.starts_at}
      practitioner={appointment}
      service={{ ...appointment, name: appointment.service_name }}
      footer={footer}
    />
  );
}
