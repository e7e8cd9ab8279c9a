import type { Appointment, Payment, PaymentCreate } from '@/types/models';
import { toLocalDate, type LocalDate } from '@/utils/dates';

type MethodFields = Pick<Payment, 'method' | 'method_detail'>;

/** A method, or the detail that refines `other`. */
export type MethodName = Payment['method'] | NonNullable<Payment['method_detail']>;
export type PaymentDisplayStatus = Payment['status'] | 'void';

export const MANUAL_METHOD_NAMES = ['cash', 'card_terminal', 'cheque', 'transfer'] as const;
export type ManualMethodName = (typeof MANUAL_METHOD_NAMES)[number];

export interface PaymentDay {
  date: LocalDate;
  payments: [Payment, ...Payment[]];
}

export function getMethodName({ method, method_detail }: MethodFields): MethodName {
  return method_detail ?? method;
}

export function buildMethodFields(
  name: ManualMethodName,
): Pick<PaymentCreate, 'method' | 'method_detail'> {
  return name === 'cash' ? { method: 'cash' } : { method: 'other', method_detail: name };
}

/** A cancelled payment that has a receipt number was approved once, and then voided. */
export function getDisplayStatus({ status, receipt_number }: Payment): PaymentDisplayStatus {
  return status === 'cancelled' && receipt_number !== null ? 'void' : status;
}

/** A cancelled appointment keeps its price, and owes it only as a late fee. */
export function isPriceOwed({ status, has_late_fee }: Appointment): boolean {
  return status !== 'cancelled' || has_late_fee;
}

export function getDueCents({ price_cents, paid_cents }: Appointment): number {
  return Math.max(0, price_cents - paid_cents);
}

/** A payment entered for an earlier date has no meaningful time of day. */
export function isBackdated({ paid_at, created_at }: Payment, timezone: string): boolean {
  return toLocalDate(paid_at, timezone) !== toLocalDate(created_at, timezone);
}

/** Keeps the order of `payments`, which the server sorts by `paid_at`. */
export function groupPaymentsByDate(payments: Payment[], timezone: string): PaymentDay[] {
  const days: PaymentDay[] = [];
  for (const payment of payments) {
    const date = toLocalDate(payment.paid_at, timezone);
    const lastDay = days.at(-1);
    if (lastDay?.date === date) lastDay.payments.push(payment);
    else days.push({ date, payments: [payment] });
  }
  return days;
}
