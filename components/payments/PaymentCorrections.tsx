import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useWrites } from '@/hooks/data/useWrites';
import { useInlineAction } from '@/hooks/payments/useInlineAction';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { askConfirmation } from '@/stores/confirmation';
import type { Payment } from '@/types/models';

const CORRECTIONS = {
  refund: { status: 'refunded', icon: 'corner-up-left' },
  void: { status: 'cancelled', icon: 'x-circle' },
} as const;

type Correction = keyof typeof CORRECTIONS;

/** For an approved payment. A card has been charged, so it cannot be voided. */
export function PaymentCorrections({ payment }: { payment: Payment }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const { updateRecord } = useWrites();
  const isOffline = useIsOffline();
  const corrections: Correction[] =
    payment.method === 'card_present' ? ['refund'] : ['refund', 'void'];

  const { submit, submitError } = useInlineAction(async (correction: Correction) => {
    const amount = formatMoney(payment.amount_cents, payment.currency);
    const isConfirmed = await askConfirmation({
      title: t(`payments.${correction}.title`, { amount }),
      message: t(`payments.${correction}.message`),
      confirmLabel: t(`payments.${correction}.action`),
      cancelLabel: t('payments.keepPayment'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await updateRecord('payments', payment, { status: CORRECTIONS[correction].status });
  });

  return (
    <>
      <RowGroup>
        {corrections.map((correction) => (
          <Row
            key={correction}
            icon={CORRECTIONS[correction].icon}
            title={t(`payments.${correction}.action`)}
            subtitle={t(isOffline ? 'common.needsConnection' : `payments.${correction}.hint`)}
            isDestructive={correction === 'void'}
            isDisabled={isOffline}
            onPress={() => submit(correction)}
          />
        ))}
      </RowGroup>
      {submitError !== null && <Notice tone="error" message={submitError} />}
    </>
  );
}
