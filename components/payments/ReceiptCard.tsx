import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { usePaymentLabels } from '@/hooks/payments/usePaymentLabels';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Payment } from '@/types/models';

interface ReceiptCardProps {
  payment: Payment;
  serviceName?: string | null;
  hasReference?: boolean;
}

/** A payment's amount, status and facts. The document itself comes from the server. */
export function ReceiptCard({
  payment,
  serviceName,
  hasReference,
}: ReceiptCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstantDate } = usePracticeFormatter();
  const { describeMethod, describeTime } = usePaymentLabels();
  const date = formatInstantDate(payment.paid_at, 'shortWithYear');
  const details = [
    { label: t('payments.receipt.client'), value: payment.client_name },
    { label: t('payments.receipt.service'), value: serviceName },
    {
      label: t(payment.last4 ? 'payments.method.card_present' : 'payments.form.method'),
      value: describeMethod(payment),
    },
    {
      label: t('payments.receipt.date'),
      value: [date, describeTime(payment)].filter(Boolean).join(', '),
    },
    { label: t('payments.receipt.reference'), value: hasReference ? payment.provider_ref : null },
  ].filter(({ value }) => value);

  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-surface-tinted p-4">
        <View className="shrink">
          <Text variant="secondary" color="muted">
            {payment.receipt_number
              ? t('payments.receipt.number', { number: payment.receipt_number })
              : t('payments.form.amount')}
          </Text>
          <Text variant="title">{formatMoney(payment.amount_cents, payment.currency)}</Text>
        </View>
        <PaymentStatusBadge payment={payment} />
      </View>
      <View className="gap-2.5 px-4 py-5">
        {details.map(({ label, value }) => (
          <View key={label} accessible className="flex-row flex-wrap justify-between gap-x-4">
            <Text color="muted">{label}</Text>
            <Text weight="medium" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
