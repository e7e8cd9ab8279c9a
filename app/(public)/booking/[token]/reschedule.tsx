import type { ReactElement } from 'react';

import { AppointmentLoader } from '@/components/booking/AppointmentLoader';
import { RescheduleScreen } from '@/components/booking/RescheduleScreen';

export default function RescheduleRoute(): ReactElement {
  return <AppointmentLoader Screen={RescheduleScreen} />;
}
