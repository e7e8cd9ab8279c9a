import Joi from 'joi';

export const paymentsExportSchema = Joi.object({
  from: Joi.string().required(),
  to: Joi.string().required(),
  include_names: Joi.boolean(),
});

export const practiceExportSchema = Joi.object({ password: Joi.string().required() });
