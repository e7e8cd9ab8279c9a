import { t } from 'i18next';
import type { LanguageMessages } from 'joi';

// Joi fills this template variable in after i18next has placed it in the sentence.
const LIMIT = { limit: '{#limit}' };

/** Translated messages by Joi error code, including the codes of `utils/validation`. */
export function getValidationMessages(): LanguageMessages {
  return {
    'any.required': t('errors.field.required'),
    'any.only': t('errors.field.required'),
    'string.base': t('errors.field.required'),
    'string.empty': t('errors.field.required'),
    'string.email': t('errors.field.invalid_email'),
    'string.min': t('errors.input.minLength', LIMIT),
    'string.max': t('errors.input.maxLength', LIMIT),
    'number.base': t('errors.input.wholeNumber'),
    'number.integer': t('errors.input.wholeNumber'),
    'number.unsafe': t('errors.field.out_of_range'),
    'number.min': t('errors.input.minValue', LIMIT),
    'number.max': t('errors.input.maxValue', LIMIT),
    'phone.invalid': t('errors.field.invalid_phone'),
    'amount.invalid': t('errors.input.amountInvalid'),
    'amount.ambiguous': t('errors.input.amountAmbiguous'),
    'amount.tooLarge': t('errors.input.amountTooLarge'),
    'amount.zero': t('errors.input.amountZero'),
  };
}
