import Joi from 'joi';

import { allowPhone, allowText } from '@/utils/validation';

const SLUG_PATTERN = /^[a-z0-9-]{3,50}$/;

export function buildSlugSchema(invalidMessage: string): Joi.ObjectSchema {
  return Joi.object({
    slug: Joi.string()
      .trim()
      .lowercase()
      .pattern(SLUG_PATTERN)
      .required()
      .messages({ 'string.pattern.base': invalidMessage }),
  });
}

export const introSchema = Joi.object({ intro: Joi.string().trim().max(2000).allow('') });

export function buildPracticeContactSchema(country: string | null): Joi.ObjectSchema {
  return Joi.object({ address: allowText(500), phone: allowPhone(country) });
}
