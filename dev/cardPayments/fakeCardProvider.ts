import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { CardPaymentProvider, CardPaymentResult } from '@/services/adapters/cardPayments';

const PROCESSING_DURATION_MS = 1200;
const TEST_CARD = { card_brand: 'visa', last4: '4242' };

/** `stall` reads the card and then withholds the answer, to exercise the app's own timeout. */
export type FakeCardCommand = 'approve' | 'decline' | 'timeOut' | 'stall';

interface FakeCharge {
  paymentId: string;
  runCommand: (command: FakeCardCommand) => void;
}

/** The charges that await a command, oldest first. */
export const useFakeChargeStore = create<{ charges: FakeCharge[] }>(() => ({ charges: [] }));

function removeCharge(paymentId: string): void {
  useFakeChargeStore.setState(({ charges }) => ({
    charges: charges.filter((charge) => charge.paymentId !== paymentId),
  }));
}

export const fakeCardProvider: CardPaymentProvider = {
  isDeviceSupported: async () => true,
  connectAccount: async () => 'fake-account',

  start: (_amountCents, _currency, { paymentId, signal, onProgress }) =>
    new Promise<CardPaymentResult>((resolve) => {
      let isCardRead = false;

      function cancelCharge(): void {
        removeCharge(paymentId);
        resolve({ state: 'cancelled' });
      }

      function runCommand(command: FakeCardCommand): void {
        if (command === 'timeOut') return cancelCharge();
        isCardRead = true;
        onProgress('processing');
        if (command === 'stall') return;
        removeCharge(paymentId);
        const state = command === 'approve' ? 'approved' : 'declined';
        const provider_ref = `fake-${randomUUID().slice(0, 8)}`;
        setTimeout(() => resolve({ state, provider_ref, ...TEST_CARD }), PROCESSING_DURATION_MS);
      }

      signal.addEventListener('abort', () => {
        if (!isCardRead) cancelCharge();
      });
      useFakeChargeStore.setState(({ charges }) => ({
        charges: [...charges, { paymentId, runCommand }],
      }));
      onProgress('ready');
    }),
};
