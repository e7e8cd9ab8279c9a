import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import type { Appointment } from '@/types/models';

const BADGE_PROPS = {
  unpaid: { tone: 'neutral' },
  partly_paid: { tone: 'warning' },
  paid: { tone: 'success', icon: 'check' },
} as const;

export function PaymentBadge({ state }: { state: Appointment['payment_state'] }): ReactElement {
  const { t } = useTranslation();
  return <Badge label={t(`agenda.paymentState.${state}`)} {...BADGE_PROPS[state]} />;
}
