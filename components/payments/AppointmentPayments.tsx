import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PaymentBadge } from '@/components/appointments/PaymentBadge';
import { PaymentHistory } from '@/components/payments/PaymentHistory';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useHasQueuedApproval, usePayments } from '@/hooks/payments/usePayments';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';
import { isPriceOwed } from '@/utils/payments';

export function AppointmentPayments({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const query = usePayments({ appointment_id: appointment.id });
  const hasQueuedApproval = useHasQueuedApproval(appointment.id);
  const isOffline = useIsOffline();
  const excessCents = appointment.paid_cents - appointment.price_cents;
  const hasBadge = isPriceOwed(appointment) || appointment.paid_cents > 0;

  return (
    <Section
      title={t('common.tabs.payments')}
      trailing={hasBadge && <PaymentBadge state={appointment.payment_state} />}
    >
      {hasQueuedApproval && isOffline && (
        <Notice tone="success" message={t('payments.section.queued')} />
      )}
      {excessCents > 0 && (
        <Notice
          tone="warning"
          message={t('payments.section.overpaid', {
            amount: formatMoney(excessCents, appointment.currency),
          })}
        />
      )}
      <PaymentHistory query={query} />
    </Section>
  );
}
