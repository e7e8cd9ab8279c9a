import Joi from 'joi';

import { allowText, requireAmount, requireEmail } from '@/utils/validation';

/** `amount_cents` is typed as text in the major unit of `currency`. */
export function buildPaymentSchema(currency: string, locale: string): Joi.ObjectSchema {
  return Joi.object({ amount_cents: requireAmount(currency, locale, { allowZero: false }) });
}

export const receiptEmailSchema = Joi.object({ email: requireEmail() });

/** Some professions have no registration number, and some practices are online only. */
export const receiptDetailsSchema = Joi.object({
  address: allowText(500),
  registration_number: allowText(100),
  receipt_footer: allowText(500),
});
