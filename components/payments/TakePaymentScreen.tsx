import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardAmountScreen } from '@/components/payments/CardAmountScreen';
import { CardBlockerScreen } from '@/components/payments/CardBlockerScreen';
import { CardFailureScreen } from '@/components/payments/CardFailureScreen';
import { CardTapScreen } from '@/components/payments/CardTapScreen';
import { PaymentSuccessScreen } from '@/components/payments/PaymentSuccessScreen';
import { UnconfirmedPaymentScreen } from '@/components/payments/UnconfirmedPaymentScreen';
import { ModalLoader } from '@/components/ui/ModalLoader';
import { useAppointment } from '@/hooks/data/useAppointments';
import { useCardPayment } from '@/hooks/payments/useCardPayment';
import { useCardReader, type CardReadiness } from '@/hooks/payments/useCardReader';
import { useUnconfirmedPayment } from '@/hooks/payments/usePayments';
import { suppressToasts } from '@/stores/toast';
import type { Appointment } from '@/types/models';

export function TakePaymentScreen({ appointmentId }: { appointmentId: string }): ReactElement {
  const { t } = useTranslation();
  useEffect(() => suppressToasts(), []);
  return (
    <ModalLoader title={t('payments.form.takeTitle')} query={useAppointment(appointmentId)}>
      {(appointment) => <CardPaymentFlow appointment={appointment} />}
    </ModalLoader>
  );
}

function CardPaymentFlow({ appointment }: { appointment: Appointment }): ReactElement {
  const { t } = useTranslation();
  const { attempt, isStarting, start, cancel, finish } = useCardPayment(appointment.id);
  const readinessQuery = useCardReader();
  const pendingPayment = useUnconfirmedPayment(appointment.id);

  if (attempt?.state === 'ready' || attempt?.state === 'processing') {
    const { payment, state } = attempt;
    return (
      <CardTapScreen appointment={appointment} payment={payment} state={state} onCancel={cancel} />
    );
  }
  if (attempt?.state === 'approved') {
    return <PaymentSuccessScreen appointment={appointment} payment={attempt.payment} />;
  }
  if (attempt?.state === 'unconfirmed') {
    return <UnconfirmedPaymentScreen payment={attempt.payment} onResolved={finish} />;
  }
  // The list can hold this screen's own payment before its creation is answered, or stale after it.
  if (pendingPayment && !isStarting && pendingPayment.id !== attempt?.payment.id) {
    return <UnconfirmedPaymentScreen payment={pendingPayment} onResolved={finish} />;
  }
  const failure = attempt && { payment: attempt.payment, state: attempt.state };

  function renderStart(readiness: CardReadiness): ReactElement {
    if ('blocker' in readiness) {
      return (
        <CardBlockerScreen
          appointmentId={appointment.id}
          blocker={readiness.blocker}
          onRecheck={readinessQuery.refetch}
        />
      );
    }
    const startPayment = (amountCents: number) => start(readiness.reader, amountCents);
    if (!failure) return <CardAmountScreen appointment={appointment} onStart={startPayment} />;
    return (
      <CardFailureScreen
        {...failure}
        appointmentId={appointment.id}
        onRetry={() => startPayment(failure.payment.amount_cents)}
        onChangeAmount={() => finish(null)}
      />
    );
  }

  return (
    <ModalLoader title={t('payments.form.takeTitle')} query={readinessQuery}>
      {renderStart}
    </ModalLoader>
  );
}
