import type { ReactElement } from 'react';

import { BookingScreen } from '@/components/booking/BookingScreen';
import { ProfileLoader } from '@/components/booking/ProfileLoader';

export default function BookingRoute(): ReactElement {
  return <ProfileLoader Screen={BookingScreen} />;
}
