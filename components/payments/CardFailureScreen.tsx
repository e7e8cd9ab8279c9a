import { NotificationFeedbackType } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { ContactlessIcon } from '@/components/payments/ContactlessIcon';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { OutcomeHeading } from '@/components/payments/OutcomeHeading';
import { ReceiptCard } from '@/components/payments/ReceiptCard';
import { RecordInsteadButton } from '@/components/payments/RecordInsteadButton';
import { Button } from '@/components/ui/Button';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useIsOffline } from '@/hooks/data/useSyncState';
import { useInlineAction } from '@/hooks/payments/useInlineAction';
import { useOutcomeFeedback } from '@/hooks/payments/useOutcomeFeedback';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Payment } from '@/types/models';
import { formatAmountInput } from '@/utils/money';

const HEADING_PROPS = {
  declined: { icon: 'x', tone: 'danger' },
  cancelled: { icon: 'slash', tone: 'primary' },
  timedOut: { icon: 'clock', tone: 'primary' },
} as const;

interface CardFailureScreenProps {
  appointmentId: string;
  payment: Payment;
  state: keyof typeof HEADING_PROPS;
  onRetry: () => Promise<void>;
  onChangeAmount: () => void;
}

export function CardFailureScreen({
  appointmentId,
  payment,
  state,
  onRetry,
  onChangeAmount,
}: CardFailureScreenProps): ReactElement {
  const { t } = useTranslation();
  const { locale } = usePracticeFormatter();
  const isOffline = useIsOffline();
  const retry = useInlineAction(onRetry);
  const title = t(`payments.card.${state}.title`);
  useOutcomeFeedback(title, NotificationFeedbackType.Error);

  return (
    <Screen
      header={<PageHeader title={t('payments.form.takeTitle')} dismissal="close" />}
      footer={
        <>
          <OfflineReason />
          <SubmitButton
            form={retry}
            icon={<ContactlessIcon />}
            label={t('common.retry')}
            isDisabled={isOffline}
          />
          <RecordInsteadButton
            appointmentId={appointmentId}
            amountText={formatAmountInput(payment.amount_cents, payment.currency, locale)}
          />
        </>
      }
    >
      <OutcomeHeading
        {...HEADING_PROPS[state]}
        title={title}
        message={t(`payments.card.${state}.message`)}
      />
      <ReceiptCard payment={payment} />
      <Button
        variant="link"
        label={t('payments.form.changeAmount')}
        isDisabled={retry.isSubmitting}
        onPress={onChangeAmount}
      />
    </Screen>
  );
}
