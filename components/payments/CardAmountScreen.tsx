import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SubmitButton } from '@/components/form/SubmitButton';
import { AmountFields } from '@/components/payments/AmountFields';
import { ContactlessIcon } from '@/components/payments/ContactlessIcon';
import { OfflineReason } from '@/components/payments/OfflineReason';
import { RecordInsteadButton } from '@/components/payments/RecordInsteadButton';
import { PageHeader } from '@/components/ui/PageHeader';
import { Screen } from '@/components/ui/Screen';
import { useAmountForm } from '@/hooks/payments/useAmountForm';
import type { Appointment } from '@/types/models';

interface CardAmountScreenProps {
  appointment: Appointment;
  onStart: (amountCents: number) => Promise<void>;
}

export function CardAmountScreen({ appointment, onStart }: CardAmountScreenProps): ReactElement {
  const { t } = useTranslation();
  const { form, isDisabled, leaveScreen } = useAmountForm(appointment, onStart);
  const amountText = useWatch({ control: form.control, name: 'amount_cents' });
  return (
    <Screen
      header={<PageHeader title={t('payments.form.takeTitle')} dismissal="close" />}
      footer={
        <>
          <OfflineReason />
          <SubmitButton
            form={form}
            icon={<ContactlessIcon />}
            label={t('payments.form.start')}
            isDisabled={isDisabled}
          />
          <RecordInsteadButton
            appointmentId={appointment.id}
            amountText={amountText}
            leaveScreen={leaveScreen}
          />
        </>
      }
    >
      <AmountFields appointment={appointment} form={form} />
    </Screen>
  );
}
