import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormAmountField } from '@/components/form/FormAmountField';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import type { AmountForm } from '@/hooks/payments/useAmountForm';
import { useServiceName } from '@/hooks/payments/useServiceName';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { Appointment } from '@/types/models';
import { getDueCents } from '@/utils/payments';
import { joinDetails } from '@/utils/text';

interface AmountFieldsProps {
  appointment: Appointment;
  form: AmountForm;
}

/** What is being paid for and what is due, above the amount. */
export function AmountFields({ appointment, form }: AmountFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatInstantDate } = usePracticeFormatter();
  const serviceName = useServiceName(appointment);
  const { client_name, currency, paid_cents, price_cents, starts_at } = appointment;
  return (
    <>
      <Card>
        <Row
          leading={<Avatar name={client_name} />}
          title={client_name}
          subtitle={joinDetails(serviceName, formatInstantDate(starts_at, 'medium'))}
        />
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 bg-surface-tinted px-4 py-3">
          <View className="shrink">
            <Text weight="medium">{t('payments.form.due')}</Text>
            {paid_cents > 0 && (
              <Text variant="secondary" color="muted">
                {t('payments.form.alreadyPaid', {
                  paid: formatMoney(paid_cents, currency),
                  price: formatMoney(price_cents, currency),
                })}
              </Text>
            )}
          </View>
          <Text variant="subtitle" weight="bold">
            {formatMoney(getDueCents(appointment), currency)}
          </Text>
        </View>
      </Card>
      <FormAmountField
        control={form.control}
        name="amount_cents"
        currency={currency}
        label={t('payments.form.amount')}
        hint={t('payments.form.amountHint')}
      />
    </>
  );
}
