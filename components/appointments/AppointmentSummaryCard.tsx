import type { ReactElement } from 'react';

import { TimeStrip } from '@/components/appointments/TimeStrip';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { useAppointmentService } from '@/hooks/appointments/useAppointmentService';
import type { Appointment } from '@/types/models';

/** Names the appointment that a form acts on. */
export function AppointmentSummaryCard({
  appointment,
}: {
  appointment: Appointment;
}): ReactElement {
  const service = useAppointmentService(appointment);
  const name = appointment.client_name;
  return (
    <Card>
      <Row leading={<Avatar name={name} />} title={name} subtitle={service.name} />
      <TimeStrip appointment={appointment} />
    </Card>
  );
}
