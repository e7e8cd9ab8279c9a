import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { createDataResult, type DataResult } from '@/hooks/data/dataResult';
import { usePatchedRecords, usePendingEffects } from '@/hooks/data/useProjectedRecords';
import { usePagedQuery, type PagedResult } from '@/hooks/payments/usePagedQuery';
import { useToday } from '@/hooks/useToday';
import { fetchData } from '@/services/cache/queries';
import { queryKeyPrefixes } from '@/services/cache/queryKeys';
import { useSyncStore } from '@/stores/sync';
import type { Payment, Schemas } from '@/types/models';
import { projectRecords } from '@/utils/projection';

interface PaymentFilter {
  appointment_id?: string;
  client_id?: string;
  limit?: number;
}

/** Newest first, with queued outcomes applied. */
export function usePayments(filter: PaymentFilter = {}): PagedResult<Payment> {
  const parentId = filter.appointment_id ?? filter.client_id;
  // The server answers 404 for an appointment or a client that is still in the write queue.
  const isParentUnsent = useSyncStore((state) =>
    state.pendingWrites.some((write) => write.action === 'create' && write.record.id === parentId),
  );
  const query = usePagedQuery<Payment>('/payments', filter, !isParentUnsent);
  const payments = usePatchedRecords('payments', query.data);
  return { ...query, data: isParentUnsent ? [] : payments };
}

/** The payments with a change in the write queue, as they will be. Known offline too. */
export function useQueuedPayments(): Payment[] {
  const effects = usePendingEffects('payments');
  return useMemo(() => projectRecords<Payment>([], effects), [effects]);
}

/** While true, the appointment's `paid_cents` lacks a charge that was made. */
export function useHasQueuedApproval(appointmentId: string): boolean {
  return useQueuedPayments().some(
    (payment) => payment.appointment_id === appointmentId && payment.status === 'approved',
  );
}

export function useUnconfirmedPayment(appointmentId: string): Payment | undefined {
  const { data: payments } = usePayments({ appointment_id: appointmentId });
  return payments?.find((payment) => payment.status === 'pending');
}

export function usePayment(paymentId: string): DataResult<Payment> {
  const queuedPayment = useQueuedPayments().find(({ id }) => id === paymentId);
  const query = useQuery({
    queryKey: [...queryKeyPrefixes.payments, paymentId],
    queryFn: () => fetchData<Payment>(`/payments/${paymentId}`),
    // A first fetch that races the queued write could keep the previous status.
    enabled: ({ state }) => !queuedPayment || state.data !== undefined,
  });
  return createDataResult(queuedPayment ?? query.data, query);
}

export function usePaymentSummary(): DataResult<Schemas['PaymentSummary']> {
  const query = useQuery({
    // The totals start again at midnight.
    queryKey: [...queryKeyPrefixes.payments, 'summary', useToday()],
    queryFn: () => fetchData<Schemas['PaymentSummary']>('/payments/summary'),
    placeholderData: keepPreviousData,
  });
  return createDataResult(query.data, query);
}
