import type { ReactElement } from 'react';

import { AppointmentLoader } from '@/components/booking/AppointmentLoader';
import { CancelScreen } from '@/components/booking/CancelScreen';

export default function CancelRoute(): ReactElement {
  return <AppointmentLoader Screen={CancelScreen} />;
}
