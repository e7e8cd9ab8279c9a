import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { Section } from '@/components/ui/Section';
import { usePayments } from '@/hooks/payments/usePayments';

const PAGE_SIZE = 10;

export function ClientPayments({ clientId }: { clientId: string }): ReactElement {
  const { t } = useTranslation();
  const query = usePayments({ client_id: clientId, limit: PAGE_SIZE });
  return (
    <Section title={t('common.tabs.payments')}>
      <PaymentHistory query={query} />
    </Section>
  );
}
