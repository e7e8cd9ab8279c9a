import { NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MarkCompletedRow } from '@/components/payments/MarkCompletedRow';
import { OutcomeHeading } from '@/components/payments/OutcomeHeading';
import { ReceiptButtons } from '@/components/payments/ReceiptButtons';
import { ReceiptCard } from '@/components/payments/ReceiptCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useOutcomeFeedback } from '@/hooks/payments/useOutcomeFeedback';
import { useHasQueuedApproval, usePayment } from '@/hooks/payments/usePayments';
import { useReceiptActions } from '@/hooks/payments/useReceipt';
import { useServiceName } from '@/hooks/payments/useServiceName';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import { navigateBack } from '@/services/navigation';
import type { Appointment, Payment } from '@/types/models';
import { isPriceOwed } from '@/utils/payments';

interface PaymentSuccessScreenProps {
  appointment: Appointment;
  payment: Payment;
}

export function PaymentSuccessScreen({
  appointment,
  payment,
}: PaymentSuccessScreenProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const isOffline = useIsOffline();
  const isQueued = useHasQueuedApproval(appointment.id);
  // A card payment gets its receipt number when the server has its outcome.
  const storedPayment = usePayment(payment.id).data;
  const serviceName = useServiceName(appointment);
  const actions = useReceiptActions(payment.id);
  const title = t(
    `payments.success.${payment.method === 'card_present' ? 'approved' : 'recorded'}`,
  );
  useOutcomeFeedback(title, NotificationFeedbackType.Success);

  function describeBalance(): string {
    if (isQueued) return t(isOffline ? 'payments.success.queued' : 'payments.success.saving');
    const balanceCents = appointment.price_cents - appointment.paid_cents;
    const amount = formatMoney(Math.abs(balanceCents), appointment.currency);
    if (balanceCents < 0) return t('payments.section.overpaid', { amount });
    if (!isPriceOwed(appointment)) return t('payments.missedAppointmentFee');
    if (balanceCents > 0) return t('payments.success.remaining', { amount });
    return t('payments.success.fullyPaid');
  }

  return (
    <Screen
      header={
        <View className="items-end px-5 pt-3">
          <IconButton
            icon="share"
            label={t('payments.receipt.share')}
            isDisabled={isOffline || actions.activeDelivery === 'share'}
            onPress={() => actions.deliver('share')}
          />
        </View>
      }
      footer={
        <ReceiptButtons actions={actions}>
          <Button
            variant="outline"
            label={t('common.done')}
            onPress={navigateBack}
            className="min-w-[45%] grow"
          />
        </ReceiptButtons>
      }
    >
      <OutcomeHeading icon="check" tone="success" title={title} message={describeBalance()} />
      <ReceiptCard payment={storedPayment ?? payment} serviceName={serviceName} />
      <MarkCompletedRow appointment={appointment} />
    </Screen>
  );
}
