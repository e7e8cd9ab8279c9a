import Joi from 'joi';

import { requireEmail, requireNewPassword } from '@/utils/validation';

const currentPassword = Joi.string().required();

export const signInSchema = Joi.object({ email: requireEmail(), password: currentPassword });

export const signUpSchema = Joi.object({ email: requireEmail(), password: requireNewPassword() });

export const resetRequestSchema = Joi.object({ email: requireEmail() });

export const passwordConfirmationSchema = Joi.object({ password: currentPassword });

export const emailChangeSchema = passwordConfirmationSchema.keys({ email: requireEmail() });

export const passwordChangeSchema = Joi.object({
  current_password: currentPassword,
  password: requireNewPassword(),
});

/** `confirmationWord` is accepted in any letter case. */
export function buildAccountDeletionSchema(
  confirmationWord: string,
  mismatchMessage: string,
): Joi.ObjectSchema {
  return passwordConfirmationSchema.keys({
    confirmation: Joi.string()
      .trim()
      .insensitive()
      .valid(confirmationWord)
      .required()
      .messages({ 'any.only': mismatchMessage, 'string.empty': mismatchMessage }),
  });
}
