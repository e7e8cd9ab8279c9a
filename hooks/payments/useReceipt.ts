import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerCache } from '@/hooks/data/useServerCache';
import { useInlineAction } from '@/hooks/payments/useInlineAction';
import { useAdapters } from '@/hooks/useAdapters';
import { toApiError } from '@/services/api/http';
import { fetchData } from '@/services/cache/queries';
import { queryKeyPrefixes } from '@/services/cache/queryKeys';
import { receiptEmails } from '@/services/payments/paymentEvents';
import type { Payment, Schemas } from '@/types/models';

export type Receipt = Schemas['ReceiptResponse'];
export type ReceiptDelivery = 'email' | 'print' | 'share';

export interface ReceiptActions {
  deliver: (delivery: ReceiptDelivery) => void;
  activeDelivery: ReceiptDelivery | null;
  error: string | null;
  /** The address that the receipt was last sent to from this screen. */
  recipient: string | null;
}

/** Null while the receipt awaits the practice details. */
async function fetchReceipt(paymentId: string): Promise<Receipt | null> {
  try {
    return await fetchData<Receipt>(`/payments/${paymentId}/receipt`);
  } catch (error) {
    if (toApiError(error).code === 'practice_details_required') return null;
    throw error;
  }
}

export function useIssuedReceipt(payment: Payment): Receipt | null {
  const { data } = useQuery({
    queryKey: [...queryKeyPrefixes.payments, payment.id, 'receipt'],
    queryFn: () => fetchReceipt(payment.id),
    enabled: payment.receipt_number !== null,
  });
  return data ?? null;
}

/** Opens the print dialog or the share sheet with the server's document. */
export function useReceiptOutput(): (
  receipt: Receipt,
  delivery: 'print' | 'share',
) => Promise<void> {
  const { t } = useTranslation();
  const { print, share } = useAdapters();
  return ({ html, number }, delivery) =>
    delivery === 'print'
      ? print.printHtml(html)
      : share.sharePdf({ name: `${t('payments.receipt.number', { number })}.pdf`, html });
}

export function useReceiptActions(paymentId: string): ReceiptActions {
  const { flushWrites } = useServerCache();
  const outputReceipt = useReceiptOutput();
  const [lastDelivery, setLastDelivery] = useState<ReceiptDelivery | null>(null);
  const [recipient, setRecipient] = useState<string | null>(null);

  useEffect(
    () =>
      receiptEmails.subscribe((event) => {
        if (event.paymentId === paymentId) setRecipient(event.email);
      }),
    [paymentId],
  );

  const action = useInlineAction(async (delivery: ReceiptDelivery) => {
    setLastDelivery(delivery);
    await flushWrites();
    const receipt = await fetchReceipt(paymentId);
    if (!receipt) router.push({ pathname: '/receipt-details', params: { paymentId, delivery } });
    else if (delivery === 'email') router.push(`/email-receipt/${paymentId}`);
    else await outputReceipt(receipt, delivery);
  });

  return {
    deliver: action.submit,
    activeDelivery: action.isSubmitting ? lastDelivery : null,
    error: action.submitError,
    recipient,
  };
}
