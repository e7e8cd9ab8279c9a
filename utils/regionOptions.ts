import moment from 'moment-timezone';

import timezoneCountries from '@/translation/regions/timezoneCountries.json';
import { capitalize, foldText, joinDetails } from '@/utils/text';

export interface RegionNames {
  countries: Record<string, string>;
  currencies: Record<string, string>;
  /** By IANA timezone. */
  cities: Record<string, string>;
}

export interface SearchOption {
  value: string;
  label: string;
  detail?: string;
}

const COUNTRY_BY_TIMEZONE: Record<string, string> = timezoneCountries;

export function buildCountryOption(country: string, names: RegionNames): SearchOption {
  return { value: country, label: names.countries[country] ?? country };
}

export function buildCurrencyOption(currency: string, names: RegionNames): SearchOption {
  const label = capitalize(names.currencies[currency] ?? currency);
  return { value: currency, label, detail: currency };
}

/** A device may report an alias such as `Asia/Calcutta`, which has no entry in `names`. */
export function buildTimezoneOption(timezone: string, names: RegionNames, now: Date): SearchOption {
  const country = COUNTRY_BY_TIMEZONE[timezone];
  return {
    value: timezone,
    label: names.cities[timezone] ?? timezone.replace(/.*\//, '').replaceAll('_', ' '),
    detail: joinDetails(
      country && names.countries[country],
      moment.tz(now, timezone).format('[UTC]Z'),
    ),
  };
}

/** The options that contain every word of `searchText`: `selectedValue` first, then by label. */
export function searchOptions(
  options: readonly SearchOption[],
  searchText: string,
  selectedValue: string | null,
): SearchOption[] {
  const terms = foldText(searchText).trim().split(/\s+/);
  return options
    .filter(({ value, label, detail = '' }) => {
      const text = foldText(`${label} ${detail} ${value}`);
      return terms.every((term) => text.includes(term));
    })
    .map((option) => ({
      option,
      sortKey: option.value === selectedValue ? '' : foldText(option.label),
    }))
    .sort((a, b) => (a.sortKey < b.sortKey ? -1 : 1))
    .map(({ option }) => option);
}
