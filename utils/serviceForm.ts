import Joi from 'joi';

import { serviceColors } from '@/constants/tokens';
import type { Service } from '@/types/models';
import { formatAmountInput } from '@/utils/money';
import { allowText, requireAmount, requireInteger, requireText } from '@/utils/validation';

export type ServiceValues = Omit<Service, 'id' | 'archived' | 'created_at'>;

/** `ServiceValues` as typed. */
export interface ServiceInput {
  name: string;
  duration_min: string;
  price_cents: string;
  colour: string;
  online_bookable: boolean;
  location: string;
}

export function buildServiceSchema(currency: string, locale: string): Joi.ObjectSchema {
  return Joi.object({
    name: requireText(60),
    duration_min: requireInteger(5, 480),
    price_cents: requireAmount(currency, locale, { allowZero: true }),
    location: allowText(500),
  });
}

/** A blank one-hour service in the first color that `otherServices` leave free. */
export function buildNewServiceInput(otherServices: { colour: string }[]): ServiceInput {
  const freeColor = serviceColors.find((color) =>
    otherServices.every((service) => service.colour !== color),
  );
  return {
    name: '',
    duration_min: '60',
    price_cents: '',
    colour: freeColor ?? serviceColors[0],
    online_bookable: true,
    location: '',
  };
}

export function toServiceInput(service: Service, currency: string, locale: string): ServiceInput {
  return {
    name: service.name,
    duration_min: String(service.duration_min),
    price_cents: formatAmountInput(service.price_cents, currency, locale),
    colour: service.colour,
    online_bookable: service.online_bookable,
    location: service.location ?? '',
  };
}
