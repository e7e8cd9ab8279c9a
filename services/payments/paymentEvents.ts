import type { Payment } from '@/types/models';
import { Emitter } from '@/utils/emitter';

/** Every card approval on this device, including one whose screen has closed or timed out. */
export const cardApprovals = new Emitter<Payment>();

/** Receipt emails that the server has accepted. */
export const receiptEmails = new Emitter<{ paymentId: string; email: string }>();
