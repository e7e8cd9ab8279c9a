import { randomUUID } from 'expo-crypto';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualPaymentForm } from '@/components/payments/ManualPaymentForm';
import { PaymentSuccessScreen } from '@/components/payments/PaymentSuccessScreen';
import { UnconfirmedPaymentScreen } from '@/components/payments/UnconfirmedPaymentScreen';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { useAppointment } from '@/hooks/data/useAppointments';
import { usePayments, useUnconfirmedPayment } from '@/hooks/payments/usePayments';
import { cardApprovals } from '@/services/payments/paymentEvents';
import { suppressToasts } from '@/stores/toast';
import type { Appointment, Payment } from '@/types/models';

interface RecordPaymentScreenProps {
  appointmentId: string;
  /** Replaces the amount due as the form's initial value. */
  amountText?: string;
}

export function RecordPaymentScreen({
  appointmentId,
  amountText,
}: RecordPaymentScreenProps): ReactElement {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);
  const pendingPayment = useUnconfirmedPayment(appointmentId);
  const [approvedPayment, setApprovedPayment] = useState<Payment | null>(null);
  // One id for every submission, so that a retry after a lost response stores no second payment.
  const [paymentId] = useState(() => randomUUID());
  // After a lost response, the list shows that the payment was stored.
  const { data: payments } = usePayments({ appointment_id: appointmentId });
  const payment = approvedPayment ?? payments?.find(({ id }) => id === paymentId);

  useEffect(() => suppressToasts(), []);
  // A card that timed out may be approved while the client looks for cash.
  useEffect(
    () =>
      cardApprovals.subscribe((cardPayment) => {
        if (cardPayment.appointment_id === appointmentId) setApprovedPayment(cardPayment);
      }),
    [appointmentId],
  );

  function renderStep(appointment: Appointment): ReactElement {
    if (payment) return <PaymentSuccessScreen appointment={appointment} payment={payment} />;
    if (pendingPayment) {
      return <UnconfirmedPaymentScreen payment={pendingPayment} onResolved={setApprovedPayment} />;
    }
    return (
      <ManualPaymentForm
        appointment={appointment}
        paymentId={paymentId}
        amountText={amountText}
        onRecorded={setApprovedPayment}
      />
    );
  }

  return (
    <ModalLoader title={t('payments.form.recordTitle')} query={query}>
      {renderStep}
    </ModalLoader>
  );
}
