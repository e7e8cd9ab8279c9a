import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = {
    name: 'Calendula',
    version: '1.0.0',
    scheme: 'calendula',
    extra: { apiUrl: 'https://api.calendula.test' },
  };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));

// Jest has no layout engine, so FlashList gets the measurements of a phone screen.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measureScreen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measureScreen,
    measureFirstChildLayout: measureScreen,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});

// The entry points load the icon font before the first render.
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), isLoaded: () => true }));

// A test sets another device with `jest.mocked(getLocales).mockReturnValue(...)`.
jest.mock('expo-localization', () => {
  const getLocales = jest.fn(() => [
    { languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB', currencyCode: 'GBP' },
  ]);
  const getCalendars = jest.fn(() => [
    { calendar: 'gregory', timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 },
  ]);
  return { getLocales, getCalendars, useLocales: getLocales, useCalendars: getCalendars };
});

// `FakeApi` serves the event stream through it.
jest.mock('expo/fetch', () => ({ fetch: jest.fn() }));

// It renders a sheet's content without `present()`. `Sheet` is mounted only while open.
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));

// expo-router's test library installs this mock, whose shared values do not survive a render and
// which has no frame callbacks. Reanimated itself runs under Jest.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
