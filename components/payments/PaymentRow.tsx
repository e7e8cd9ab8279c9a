import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { PaymentStatusBadge } from '@/components/payments/PaymentStatusBadge';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Payment } from '@/types/models';
import { getMethodName } from '@/utils/payments';

interface PaymentRowProps {
  payment: Payment;
  title: string;
  subtitle: string;
}

export function PaymentRow({ payment, title, subtitle }: PaymentRowProps): ReactElement {
  const { formatMoney } = usePracticeFormatter();
  const isApproved = payment.status === 'approved';
  return (
    <Row
      icon={METHOD_ICONS[getMethodName(payment)]}
      title={title}
      subtitle={subtitle}
      onPress={() => router.navigate(`/payment/${payment.id}`)}
      trailing={
        <View className="items-end gap-0.5">
          <Text
            weight="semibold"
            color={isApproved ? 'foreground' : 'muted'}
            className={isApproved || payment.status === 'pending' ? '' : 'line-through'}
          >
            {formatMoney(payment.amount_cents, payment.currency)}
          </Text>
          {!isApproved && <PaymentStatusBadge payment={payment} />}
        </View>
      }
    />
  );
}
