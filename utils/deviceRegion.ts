import { getCalendars, getLocales } from 'expo-localization';
import moment from 'moment-timezone';

import type { Practitioner } from '@/types/models';

const FALLBACK_TIMEZONE = 'UTC';
const FALLBACK_CURRENCY = 'EUR';
/** A device's region can also be a UN M49 area, such as 419 for Latin America. */
const COUNTRY_PATTERN = /^[A-Z]{2}$/;

export type Region = Pick<Practitioner, 'timezone' | 'currency' | 'country'>;

export function getDeviceRegion(): Region {
  const [{ regionCode, currencyCode }] = getLocales();
  const [{ timeZone }] = getCalendars();
  return {
    timezone: timeZone && moment.tz.zone(timeZone) ? timeZone : FALLBACK_TIMEZONE,
    currency: currencyCode ?? FALLBACK_CURRENCY,
    country: regionCode && COUNTRY_PATTERN.test(regionCode) ? regionCode : null,
  };
}
