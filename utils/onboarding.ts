import Joi from 'joi';

import type { Profession } from '@/types/models';
import type { Region } from '@/utils/deviceRegion';
import {
  buildNewServiceInput,
  buildServiceSchema,
  type ServiceInput,
  type ServiceValues,
} from '@/utils/serviceForm';

export const ONBOARDING_STEPS = ['profile', 'services', 'hours'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface ProfileInput extends Region {
  display_name: string;
  profession: Profession | null;
}

export interface ProfileValues extends ProfileInput {
  profession: Profession;
}

export interface ServiceListInput {
  services: ServiceInput[];
}

export interface ServiceListValues {
  services: ServiceValues[];
}

const SUGGESTED_PRICE = '60';
/** Those in which `SUGGESTED_PRICE` is a plausible fee. In any other, the price starts empty. */
const SUGGESTED_PRICE_CURRENCIES = ['EUR', 'GBP', 'CHF', 'USD', 'CAD', 'AUD', 'NZD'];

export function buildServiceListSchema(currency: string, locale: string): Joi.ObjectSchema {
  return Joi.object({ services: Joi.array().items(buildServiceSchema(currency, locale)) });
}

export function buildFirstServiceInput(name: string, currency: string): ServiceInput {
  const price_cents = SUGGESTED_PRICE_CURRENCIES.includes(currency) ? SUGGESTED_PRICE : '';
  return { ...buildNewServiceInput([]), name, price_cents };
}

/** The step that holds a field of the request, given as a dotted path such as `services.0.name`. */
export function getFieldStep(fieldPath: string): OnboardingStep {
  if (fieldPath.startsWith('services')) return 'services';
  return fieldPath.startsWith('availability') ? 'hours' : 'profile';
}
