import { appResources } from '@/translation/appResources';

function listEntries(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(texts) {
  return listEntries(texts)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(texts) {
  return Object.fromEntries(
    listEntries(texts).map(([key, text]) => [key, (text.match(/{{[^}]+}}/g) ?? []).sort()]),
  );
}

const { en, ...otherLanguages } = appResources;

describe.each(Object.entries(otherLanguages))('%s', (_language, { translation }) => {
  test('has the keys that English has', () => {
    expect(listKeys(translation)).toEqual(listKeys(en.translation));
  });

  test('has the placeholders that English has', () => {
    expect(getPlaceholdersByKey(translation)).toEqual(getPlaceholdersByKey(en.translation));
  });
});
