import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SubmitButton } from '@/components/form/SubmitButton';
import { AmountFields } from '@/components/payments/AmountFields';
import { METHOD_ICONS } from '@/components/payments/methodIcons';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { Card } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { PageHeader } from '@/components/ui/PageHeader';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePractitioner } from '@/hooks/data/usePractitioner';
import { useServerCache } from '@/hooks/data/useServerCache';
import { useAmountForm } from '@/hooks/payments/useAmountForm';
import { useCreatePayment } from '@/hooks/payments/useCreatePayment';
import { useManualMethod } from '@/hooks/payments/useManualMethod';
import { useToday } from '@/hooks/useToday';
import type { Appointment, Payment } from '@/types/models';
import { toInstant, type LocalDate } from '@/utils/dates';
import { buildMethodFields, MANUAL_METHOD_NAMES } from '@/utils/payments';

/** Noon keeps a backdated payment on its date after most changes of timezone. */
const BACKDATED_TIME = '12:00';

interface ManualPaymentFormProps {
  appointment: Appointment;
  paymentId: string;
  amountText?: string;
  onRecorded: (payment: Payment) => void;
}

export function ManualPaymentForm({
  appointment,
  paymentId,
  amountText,
  onRecorded,
}: ManualPaymentFormProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = usePractitioner();
  const today = useToday();
  const createPayment = useCreatePayment();
  const { refreshRecord } = useServerCache();
  const [methodName, selectMethod] = useManualMethod();
  const [earlierDate, setEarlierDate] = useState<LocalDate | null>(null);

  const { form, isDisabled } = useAmountForm(appointment, recordPayment, amountText);

  async function recordPayment(amountCents: number): Promise<void> {
    const payment = await createPayment({
      id: paymentId,
      appointment_id: appointment.id,
      amount_cents: amountCents,
      paid_at: earlierDate && toInstant(earlierDate, BACKDATED_TIME, timezone),
      ...buildMethodFields(methodName),
    });
    await refreshRecord('appointments', appointment.id);
    onRecorded(payment);
  }

  return (
    <Screen
      header={<PageHeader title={t('payments.form.recordTitle')} dismissal="close" />}
      footer={
        <>
          <OfflineReason />
          <SubmitButton form={form} label={t('payments.form.save')} isDisabled={isDisabled} />
        </>
      }
    >
      <AmountFields appointment={appointment} form={form} />
      <Section title={t('payments.form.method')}>
        <View role="radiogroup" aria-label={t('payments.form.method')}>
          <RowGroup>
            {MANUAL_METHOD_NAMES.map((name) => (
              <ChoiceRow
                key={name}
                role="radio"
                icon={METHOD_ICONS[name]}
                title={t(`payments.method.${name}`)}
                isSelected={name === methodName}
                onPress={() => selectMethod(name)}
              />
            ))}
          </RowGroup>
        </View>
      </Section>
      <Card>
        <DateTimeRow
          mode="date"
          title={t('payments.form.date')}
          value={earlierDate ?? today}
          maximum={today}
          onChange={(date) => setEarlierDate(date < today ? date : null)}
        />
      </Card>
    </Screen>
  );
}
