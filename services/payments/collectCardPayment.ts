import type {
  CardPaymentProgress,
  CardPaymentProvider,
  CardPaymentResult,
} from '@/services/adapters/cardPayments';
import type { Payment } from '@/types/models';
import type { UpdateFields } from '@/types/resources';

/** The longest wait for the provider's next state. */
export const CARD_PAYMENT_TIMEOUT_MS = 60_000;

const CANCELLED_RESULT: CardPaymentResult = { state: 'cancelled' };

interface CollectionOptions {
  provider: CardPaymentProvider;
  accountId: string;
  /** Already stored on the server as `pending`. */
  payment: Payment;
  controller: AbortController;
  onProgress: (state: CardPaymentProgress) => void;
  /** Resolves once the change is in the write queue. */
  updatePayment: (payment: Payment, fields: UpdateFields['payments']) => Promise<void>;
}

export type CardPaymentOutcome =
  | { state: CardPaymentResult['state']; payment: Payment }
  | {
      state: 'timedOut';
      payment: Payment;
      /** Awaits the provider's answer. Stores and returns an approval, otherwise returns null. */
      collectLateApproval: () => Promise<Payment | null>;
    };

/**
 * Runs the provider and queues its outcome, whether or not a screen still shows it. Rejects when
 * the outcome is unknown or could not be stored, which leaves the payment `pending`.
 */
export async function collectCardPayment(options: CollectionOptions): Promise<CardPaymentOutcome> {
  const { provider, accountId, payment, controller, onProgress, updatePayment } = options;

  async function saveResult({ state, ...details }: CardPaymentResult): Promise<Payment> {
    const fields = { status: state, ...details };
    await updatePayment(payment, fields);
    return { ...payment, ...fields };
  }

  if (controller.signal.aborted) {
    return { state: 'cancelled', payment: await saveResult(CANCELLED_RESULT) };
  }

  const timeout = createTimeout();
  let resultPromise: Promise<CardPaymentResult>;
  let result: CardPaymentResult | null;
  try {
    resultPromise = provider.start(payment.amount_cents, payment.currency, {
      paymentId: payment.id,
      accountId,
      signal: controller.signal,
      onProgress: (state) => {
        if (timeout.restart()) onProgress(state);
      },
    });
    result = await Promise.race([resultPromise, timeout.expiry]);
  } finally {
    timeout.stop();
  }
  if (result) return { state: result.state, payment: await saveResult(result) };

  controller.abort();
  return {
    state: 'timedOut',
    payment: await saveResult(CANCELLED_RESULT),
    collectLateApproval: async () => {
      const lateResult = await resultPromise;
      return lateResult.state === 'approved' ? saveResult(lateResult) : null;
    },
  };
}

interface Timeout {
  expiry: Promise<null>;
  /** Returns false once stopped. */
  restart: () => boolean;
  stop: () => void;
}

function createTimeout(): Timeout {
  let expire: (value: null) => void;
  const expiry = new Promise<null>((resolve) => (expire = resolve));
  const startTimer = () => setTimeout(() => expire(null), CARD_PAYMENT_TIMEOUT_MS);
  let timer = startTimer();
  let isStopped = false;
  return {
    expiry,
    restart: () => {
      if (isStopped) return false;
      clearTimeout(timer);
      timer = startTimer();
      return true;
    },
    stop: () => {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
