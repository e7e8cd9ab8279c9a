export type CardPaymentState = 'ready' | 'processing' | 'approved' | 'declined' | 'cancelled';

export interface CardPaymentUpdate {
  state: CardPaymentState;
  provider_ref: string | null;
  card_brand: string | null;
  last4: string | null;
}

export interface CardPaymentProvider {
  /** Resolves with the id of the connected payment account. */
  connectAccount: () => Promise<string>;
  /** Reports each state to `onUpdate` and resolves with the final one. */
  start: (
    amountCents: number,
    currency: string,
    onUpdate: (update: CardPaymentUpdate) => void,
  ) => Promise<CardPaymentUpdate>;
}
