/** `ready`: waiting for a card. `processing`: a card was read and the bank is being asked. */
export type CardPaymentProgress = 'ready' | 'processing';

export interface CardDetails {
  card_brand: string | null;
  /** Exactly four digits. */
  last4: string | null;
}

/** `declined` and `cancelled` both guarantee that the card was not charged. */
export type CardPaymentResult =
  | ({ state: 'approved'; provider_ref: string } & CardDetails)
  | ({ state: 'declined'; provider_ref: string | null } & CardDetails)
  | { state: 'cancelled' };

export interface CardPaymentOptions {
  /** The id of the stored `pending` payment, for use as the charge's idempotency key. */
  paymentId: string;
  /** The value that `connectAccount` resolved with. */
  accountId: string;
  /** Requests cancellation. A charge that cannot be stopped still resolves with its real result. */
  signal: AbortSignal;
  onProgress: (state: CardPaymentProgress) => void;
}

export interface CardPaymentProvider {
  isDeviceSupported: () => Promise<boolean>;
  /** Resolves with the id of the connected payment account, or null if the user gave up. */
  connectAccount: () => Promise<string | null>;
  /** `amountCents` is in the minor unit of `currency`. Rejects only if the outcome is unknown. */
  start: (
    amountCents: number,
    currency: string,
    options: CardPaymentOptions,
  ) => Promise<CardPaymentResult>;
}
