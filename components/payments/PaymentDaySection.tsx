import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PaymentRow } from '@/components/payments/PaymentRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { usePaymentLabels } from '@/hooks/payments/usePaymentLabels';
import type { PaymentDay } from '@/utils/payments';
import { joinDetails } from '@/utils/text';

export function PaymentDaySection({ day }: { day: PaymentDay }): ReactElement {
  const { describeDate, describeMethod, describeTime } = usePaymentLabels();
  return (
    <View className="pt-4">
      <Section title={describeDate(day.payments[0].paid_at)}>
        <RowGroup>
          {day.payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              payment={payment}
              title={payment.client_name ?? describeMethod(payment)}
              subtitle={joinDetails(describeTime(payment), describeMethod(payment))}
            />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}
