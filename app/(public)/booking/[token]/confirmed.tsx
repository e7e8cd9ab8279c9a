import type { ReactElement } from 'react';

import { AppointmentLoader } from '@/components/booking/AppointmentLoader';
import { ConfirmationScreen } from '@/components/booking/ConfirmationScreen';

export default function ConfirmationRoute(): ReactElement {
  return <AppointmentLoader Screen={ConfirmationScreen} />;
}
