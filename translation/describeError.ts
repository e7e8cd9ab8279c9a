import { t } from 'i18next';

import { toApiError, type FieldErrors } from '@/services/api/http';

/** The cause of any failure, in the user's language. */
export function describeError(error: unknown): string {
  return t([`errors.code.${toApiError(error).code}`, 'errors.code.unknown_error']);
}

export function describeFieldError(code: FieldErrors[string]): string {
  return t([`errors.field.${code}`, 'errors.field.invalid']);
}
