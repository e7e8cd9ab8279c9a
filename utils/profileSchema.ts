import Joi from 'joi';

import type { Profession } from '@/types/models';
import { requireText } from '@/utils/validation';

const MAX_DISPLAY_NAME_LENGTH = 100;

export const PROFESSIONS = [
  'osteopathy',
  'psychology',
  'naturopathy',
  'hypnotherapy',
  'dietetics',
  'complementary_therapy',
  'other',
] as const satisfies Profession[];

export const profileSchema = Joi.object({
  display_name: requireText(MAX_DISPLAY_NAME_LENGTH),
  profession: Joi.string()
    .valid(...PROFESSIONS)
    .required(),
});
