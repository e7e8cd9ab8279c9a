import { useServerCache } from '@/hooks/data/useServerCache';
import { api } from '@/services/api/client';
import type { Payment, PaymentCreate } from '@/types/models';

/** A payment is created on the server, never queued: only the server knows of a pending one. */
export function useCreatePayment(): (fields: PaymentCreate) => Promise<Payment> {
  const { flushWrites, refreshRecord } = useServerCache();
  return async (fields) => {
    await flushWrites();
    try {
      return (await api.post<Payment>('/payments', fields)).data;
    } catch (error) {
      // Reveals the pending payment behind a 409 or a lost response.
      void refreshRecord('payments', null);
      throw error;
    }
  };
}
