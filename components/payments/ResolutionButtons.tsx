import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OfflineReason } from '@/components/payments/OfflineReason';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useWrites } from '@/hooks/data/useWrites';
import { useInlineAction } from '@/hooks/payments/useInlineAction';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { askConfirmation } from '@/stores/confirmation';
import type { Payment } from '@/types/models';

const RESOLUTIONS = ['approved', 'cancelled'] as const;

interface ResolutionButtonsProps {
  payment: Payment;
  /** Gets the approved payment, or null when the card was not charged. */
  onResolved?: (payment: Payment | null) => void;
}

/** Neither answer can be undone and neither is the likelier, so both look alike and both ask. */
export function ResolutionButtons({ payment, onResolved }: ResolutionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const { updateRecord } = useWrites();
  const isOffline = useIsOffline();

  const { submit, submitError } = useInlineAction(async (status: (typeof RESOLUTIONS)[number]) => {
    const amount = formatMoney(payment.amount_cents, payment.currency);
    const isConfirmed = await askConfirmation({
      title: t(`payments.unconfirmed.${status}.title`, { amount }),
      message: t(`payments.unconfirmed.${status}.message`),
      confirmLabel: t(`payments.unconfirmed.${status}.confirm`),
    });
    if (!isConfirmed) return;
    await updateRecord('payments', payment, { status });
    onResolved?.(status === 'approved' ? { ...payment, status } : null);
  });

  return (
    <>
      <OfflineReason />
      {submitError !== null && <Notice tone="error" message={submitError} />}
      {RESOLUTIONS.map((status) => (
        <Button
          key={status}
          variant="outline"
          icon={status === 'approved' ? 'check' : 'x'}
          label={t(`payments.unconfirmed.${status}.action`)}
          isDisabled={isOffline}
          onPress={() => submit(status)}
        />
      ))}
    </>
  );
}
