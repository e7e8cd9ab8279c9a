import Joi from 'joi';

import { parseAmount } from '@/utils/money';
import { parsePhoneNumber } from '@/utils/phone';

/*
 * Rules for text inputs. Each yields the value that the API takes, so an optional input that is
 * left empty yields null. `useValidatedForm` translates their error codes.
 */

export const MAX_CLIENT_NAME_LENGTH = 100;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

export function requireText(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).required();
}

export function allowText(maxLength: number): Joi.StringSchema {
  return Joi.string().trim().max(maxLength).empty('').default(null);
}

export function requireEmail(): Joi.StringSchema {
  return requireText(254).email({ tlds: false });
}

export function allowEmail(): Joi.StringSchema {
  return allowText(254).email({ tlds: false });
}

export function requireNewPassword(): Joi.StringSchema {
  return Joi.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH).required();
}

export function requireInteger(minimum: number, maximum: number): Joi.NumberSchema {
  return Joi.number().integer().min(minimum).max(maximum).empty('').required();
}

/** Yields E.164. */
export function allowPhone(country: string | null): Joi.StringSchema {
  return allowText(40).custom(
    (text: string, helpers) => parsePhoneNumber(text, country) ?? helpers.error('phone.invalid'),
  );
}

/** Yields the amount in the minor unit of `currency`. */
export function requireAmount(
  currency: string,
  locale: string,
  { allowZero }: { allowZero: boolean },
): Joi.StringSchema {
  return requireText(40).custom((text: string, helpers) => {
    const amount = parseAmount(text, currency, locale);
    if ('error' in amount) return helpers.error(`amount.${amount.error}`);
    return amount.cents === 0 && !allowZero ? helpers.error('amount.zero') : amount.cents;
  });
}
