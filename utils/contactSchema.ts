import Joi from 'joi';

import { allowPhone, requireEmail, MAX_CLIENT_NAME_LENGTH, requireText } from '@/utils/validation';

/** The booking page's contact form. `country` completes a phone number in national form. */
export function buildContactSchema(
  country: string | null,
  consentMessage: string,
): Joi.ObjectSchema {
  return Joi.object({
    for_other_person: Joi.boolean(),
    first_name: requireText(MAX_CLIENT_NAME_LENGTH),
    last_name: requireText(MAX_CLIENT_NAME_LENGTH),
    email: requireEmail(),
    phone: allowPhone(country),
    consent: Joi.valid(true).messages({ 'any.only': consentMessage }),
  });
}
