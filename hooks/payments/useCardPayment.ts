import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWrites } from '@/hooks/data/useWrites';
import { useCreatePayment } from '@/hooks/payments/useCreatePayment';
import { usePracticeFormatter } from '@/hooks/usePracticeFormatter';
import type { CardPaymentProgress, CardPaymentProvider } from '@/services/adapters/cardPayments';
import {
  collectCardPayment,
  type CardPaymentOutcome,
} from '@/services/payments/collectCardPayment';
import { cardApprovals } from '@/services/payments/paymentEvents';
import { showToast } from '@/stores/toast';
import type { Payment } from '@/types/models';

export interface CardReader {
  provider: CardPaymentProvider;
  accountId: string;
}

export interface CardAttempt {
  state: CardPaymentProgress | CardPaymentOutcome['state'] | 'unconfirmed';
  payment: Payment;
}

interface CardPayment {
  attempt: CardAttempt | null;
  /** True while the `pending` payment is being stored. */
  isStarting: boolean;
  /** Resolves once the provider has started, and rejects if the payment could not be stored. */
  start: (reader: CardReader, amountCents: number) => Promise<void>;
  cancel: () => void;
  /** Shows `payment` as approved, or with null returns to the amount. */
  finish: (payment: Payment | null) => void;
}

/** The contactless flow of one appointment. An attempt outlives the screen that started it. */
export function useCardPayment(appointmentId: string): CardPayment {
  const { t } = useTranslation();
  const { formatMoney } = usePracticeFormatter();
  const { updateRecord } = useWrites();
  const createPayment = useCreatePayment();
  const [attempt, setAttempt] = useState<CardAttempt | null>(null);
  const [isStarting, setIsStarting] = useState(false);
  const controllerRef = useRef<AbortController | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    const unsubscribe = cardApprovals.subscribe((payment) => {
      if (payment.appointment_id !== appointmentId) return;
      // After a late approval, a retry that is under way would charge the client again.
      controllerRef.current?.abort();
      setAttempt({ state: 'approved', payment });
    });
    return () => {
      isMountedRef.current = false;
      unsubscribe();
      controllerRef.current?.abort();
    };
  }, [appointmentId]);

  function showAttempt(nextAttempt: CardAttempt): void {
    setAttempt((current) => (current?.state === 'approved' ? current : nextAttempt));
  }

  /** The toast waits until no screen faces the client. */
  function showLateToast(payment: Payment, key: 'lateApproval' | 'lateFailure'): void {
    showToast({
      tone: key === 'lateApproval' ? 'success' : 'error',
      message: t(`payments.card.${key}`, {
        amount: formatMoney(payment.amount_cents, payment.currency),
      }),
    });
  }

  function announceLateApproval(payment: Payment | null): void {
    if (!payment) return;
    cardApprovals.emit(payment);
    showLateToast(payment, 'lateApproval');
  }

  function handleOutcome(outcome: CardPaymentOutcome): void {
    if (outcome.state !== 'approved') showAttempt(outcome);
    else if (isMountedRef.current) cardApprovals.emit(outcome.payment);
    else announceLateApproval(outcome.payment);

    if (outcome.state !== 'timedOut') return;
    outcome
      .collectLateApproval()
      .then(announceLateApproval, () => showLateToast(outcome.payment, 'lateFailure'));
  }

  async function start(reader: CardReader, amountCents: number): Promise<void> {
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsStarting(true);
    try {
      const payment = await createPayment({
        id: randomUUID(),
        appointment_id: appointmentId,
        amount_cents: amountCents,
        method: 'card_present',
      });
      showAttempt({ state: 'ready', payment });
      collectCardPayment({
        ...reader,
        payment,
        controller,
        onProgress: (state) => showAttempt({ state, payment }),
        updatePayment: (record, fields) => updateRecord('payments', record, fields),
      }).then(handleOutcome, () => showAttempt({ state: 'unconfirmed', payment }));
    } finally {
      setIsStarting(false);
    }
  }

  return {
    attempt,
    isStarting,
    start,
    cancel: () => controllerRef.current?.abort(),
    finish: (payment) => setAttempt(payment && { state: 'approved', payment }),
  };
}
