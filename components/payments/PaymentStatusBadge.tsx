import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Payment } from '@/types/models';
import { getDisplayStatus } from '@/utils/payments';

const BADGE_PROPS = {
  pending: { tone: 'warning', icon: 'help-circle' },
  approved: { tone: 'success', icon: 'check' },
  declined: { tone: 'danger' },
  cancelled: { tone: 'neutral' },
  refunded: { tone: 'neutral' },
  void: { tone: 'neutral' },
} as const;

export function PaymentStatusBadge({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus(payment);
  return <Badge label={t(`payments.status.${status}`)} {...BADGE_PROPS[status]} />;
}
