import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { AppointmentStatus } from '@/types/models';

const BADGE_PROPS = {
  booked: { tone: 'neutral' },
  completed: { tone: 'success', icon: 'check' },
  no_show: { tone: 'warning', icon: 'user-x' },
  cancelled: { tone: 'danger', icon: 'x' },
} as const;

export function StatusBadge({ status }: { status: AppointmentStatus }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`appointments.status.${status}`)} {...BADGE_PROPS[status]} />;
}
