import type { ReactElement } from 'react';

import { AppointmentLoader } from '@/components/booking/AppointmentLoader';
import { AppointmentScreen } from '@/components/booking/AppointmentScreen';

export default function ClientAppointmentRoute(): ReactElement {
  return <AppointmentLoader Screen={AppointmentScreen} />;
}
