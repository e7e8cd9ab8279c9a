import { createInstance } from 'i18next';

import permissionTexts from '@/config/permissionTexts.json';
import { appResources } from '@/translation/appResources';
import { LANGUAGES } from '@/translation/languages';
import { buildAccountDeletionSchema } from '@/utils/accountSchemas';

// English has no such forms: `_many` is for millions, and `_zero` overrides CLDR's rule for 0.
const EXTRA_PLURAL_SUFFIX = /_(zero|many)$/;
const SAMPLE_COUNTS = [0, 1, 2, 3, 11, 21, 1_000_000];

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(text) {
  return (text.match(/{{[^}]+}}/g) ?? []).sort();
}

function toEnglishKey(key) {
  return key.replace(EXTRA_PLURAL_SUFFIX, '_other');
}

function createTranslator(language) {
  const instance = createInstance();
  instance.init({ lng: language, fallbackLng: false, resources: appResources, initAsync: false });
  return instance;
}

const englishTexts = Object.fromEntries(listEntries(appResources.en.translation));
const pluralKeys = Object.keys(englishTexts)
  .filter((key) => key.endsWith('_other'))
  .map((key) => ({
    key: key.replace(/(_ordinal)?_other$/, ''),
    ordinal: key.includes('_ordinal'),
  }));

describe.each(Object.entries(appResources))('%s', (language, { translation }) => {
  const entries = listEntries(translation);

  test('has the keys that English has', () => {
    const keys = entries.map(([key]) => key).filter((key) => !EXTRA_PLURAL_SUFFIX.test(key));

    expect(keys.sort()).toEqual(Object.keys(englishTexts).sort());
  });

  test('has the placeholders that English has', () => {
    const expected = entries.map(([key]) => [
      key,
      listPlaceholders(englishTexts[toEnglishKey(key)]),
    ]);

    expect(entries.map(([key, text]) => [key, listPlaceholders(text)])).toEqual(expected);
  });

  test('has no empty text', () => {
    expect(entries.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test.each(SAMPLE_COUNTS)('has every plural and ordinal form for %i', (count) => {
    const translator = createTranslator(language);

    const missingKeys = pluralKeys.filter(
      ({ key, ordinal }) => !translator.exists(key, { count, ordinal }),
    );

    expect(missingKeys).toEqual([]);
  });

  test('accepts its account deletion word typed in lower case', () => {
    const word = translation.settings.deletion.confirmationWord;
    const schema = buildAccountDeletionSchema(word, 'mismatch');

    const { error } = schema.validate({ confirmation: word.toLowerCase(), password: 'password' });

    expect(error).toBeUndefined();
  });
});

test('the phone declares every language, with its permission texts', () => {
  expect(Object.keys(permissionTexts)).toEqual(Object.keys(LANGUAGES));
});

test('Portuguese uses the plural for 0, as in Portugal', () => {
  const translator = createTranslator('pt');

  expect(translator.t('clients.detail.age', { count: 0 })).toBe('0 anos');
});

test('French has no breaking space before double punctuation or inside guillemets', () => {
  const entries = listEntries(appResources.fr.translation);

  expect(entries.filter(([, text]) => / [:;?!»]|« /.test(text))).toEqual([]);
});
