import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ManualPaymentForm } from '@/components/payments/ManualPaymentForm';
import { PaymentSuccessScreen } from '@/components/payments/PaymentSuccessScreen';
import { UnconfirmedPaymentScreen } from '@/components/payments/UnconfirmedPaymentScreen';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { useAppointment } from '@/hooks/data/useAppointments';
import { useUnconfirmedPayment } from '@/hooks/payments/usePayments';
import { cardApprovals } from '@/services/payments/paymentEvents';
import { suppressToasts } from '@/stores/toast';
import type { Appointment, Payment } from '@/types/models';

export function RecordPaymentScreen({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useAppointment(appointmentId);
  const pendingPayment = useUnconfirmedPayment(appointmentId);
  const [payment, setPayment] = useState<Payment | null>(null);

  useEffect(() => suppressToasts(), []);
  // A card that timed out may be approved while the client looks for cash.
  useEffect(
    () =>
      cardApprovals.subscribe((approvedPayment) => {
        if (approvedPayment.appointment_id === appointmentId) setPayment(approvedPayment);
      }),
    [appointmentId],
  );

  function renderStep(appointment: Appointment): ReactElement {
    if (payment) return <PaymentSuccessScreen appointment={appointment} payment={payment} />;
    if (pendingPayment) {
      return <UnconfirmedPaymentScreen payment={pendingPayment} onResolved={setPayment} />;
    }
    return <ManualPaymentForm appointment={appointment} onRecorded={setPayment} />;
  }

  return (
    <ModalLoader title={t('payments.form.recordTitle')} query={query}>
      {renderStep}
    </ModalLoader>
  );
}
