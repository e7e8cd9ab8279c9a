import { getCalendars, getLocales } from 'expo-localization';
import moment from 'moment-timezone';

import { getRegionNames } from '@/translation/regionNames';
import { getDeviceRegion } from '@/utils/deviceRegion';
import { buildCountryOption, buildTimezoneOption, searchOptions } from '@/utils/regionOptions';

const WINTER = new Date('2027-01-12T10:00:00Z');
const frenchNames = getRegionNames('fr');

describe('timezone options', () => {
  test('name the city and the country in the language, with the current offset', () => {
    expect(buildTimezoneOption('Europe/Vienna', frenchNames, WINTER)).toEqual({
      value: 'Europe/Vienna',
      label: 'Vienne',
      detail: 'Autriche · UTC+01:00',
    });
  });

  test('name an alias by its last segment', () => {
    expect(buildTimezoneOption('America/Buenos_Aires', frenchNames, WINTER).label).toBe(
      'Buenos Aires',
    );
  });

  test('are all known to the date library', () => {
    expect(Object.keys(frenchNames.cities).filter((name) => !moment.tz.zone(name))).toEqual([]);
  });
});

describe('searchOptions', () => {
  const options = ['FR', 'US', 'ES', 'FI'].map((code) => buildCountryOption(code, frenchNames));
  const listValues = (searchText, selectedValue = null) =>
    searchOptions(options, searchText, selectedValue).map(({ value }) => value);

  test('ignores case, accents and word order', () => {
    expect(listValues('UNIS etats')).toEqual(['US']);
  });

  test('sorts an accented initial with its base letter', () => {
    expect(listValues('')).toEqual(['ES', 'US', 'FI', 'FR']);
  });

  test('puts the selected option first', () => {
    expect(listValues('', 'FR')[0]).toBe('FR');
  });
});

describe('getDeviceRegion', () => {
  test('reads the device settings', () => {
    expect(getDeviceRegion()).toEqual({
      timezone: 'Europe/London',
      currency: 'GBP',
      country: 'GB',
    });
  });

  test('replaces values that the server would refuse', () => {
    jest.mocked(getLocales).mockReturnValueOnce([{ regionCode: '419', currencyCode: null }]);
    jest.mocked(getCalendars).mockReturnValueOnce([{ timeZone: 'GMT+01:00' }]);
    expect(getDeviceRegion()).toEqual({ timezone: 'UTC', currency: 'EUR', country: null });
  });
});
