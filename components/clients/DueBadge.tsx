import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';

export function DueBadge({ dueCents }: { dueCents: number }): ReactElement {
  const { t } = useTranslation();
  const { currency } = usePractitioner();
  const { formatPrice } = usePracticeFormatter();
  const amount = formatPrice(dueCents, currency);
  return <Badge tone="warning" label={t('clients.due', { amount })} />;
}
