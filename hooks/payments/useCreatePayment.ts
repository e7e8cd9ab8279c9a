import { useServerCache } from '@/hooks/data/useServerCache';
import { api } from '@/services/api/client';
import { ApiError } from '@/services/api/http';
import { fetchData } from '@/services/cache/queries';
import type { Payment, PaymentCreate } from '@/types/models';

type PaymentFields = PaymentCreate & { appointment_id: string };

/** The server only refuses a second card payment, and the cached list can be stale or missing. */
async function assertNoPendingPayment(appointmentId: string): Promise<void> {
  const { items } = await fetchData<{ items: Payment[] }>('/payments', {
    appointment_id: appointmentId,
  });
  if (items.some(({ status }) => status === 'pending')) {
    throw new ApiError({ status: 409, code: 'payment_pending' });
  }
}

/** A payment is created on the server, never queued: only the server knows of a pending one. */
export function useCreatePayment(): (fields: PaymentFields) => Promise<Payment> {
  const { flushWrites, refreshRecord } = useServerCache();
  return async (fields) => {
    await flushWrites();
    try {
      if (fields.method !== 'card_present') await assertNoPendingPayment(fields.appointment_id);
      return (await api.post<Payment>('/payments', fields)).data;
    } catch (error) {
      // Reveals the payment behind a 409 or a lost response, and the amount that it leaves due.
      void refreshRecord('appointments', fields.appointment_id);
      throw error;
    }
  };
}
