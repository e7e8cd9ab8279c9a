import type { ReactElement } from 'react';

import { DetailsScreen } from '@/components/booking/DetailsScreen';
import { ProfileLoader } from '@/components/booking/ProfileLoader';

export default function DetailsRoute(): ReactElement {
  return <ProfileLoader Screen={DetailsScreen} />;
}
