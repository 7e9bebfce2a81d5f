import { i18n, LANGUAGE_NAMES } from './index';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listKeys(catalog, prefix = '') {
  return Object.entries(catalog).flatMap(([key, value]) =>
    typeof value === 'string' ? [prefix + key] : listKeys(value, `${prefix}${key}.`),
  );
}

test.each(Object.keys(LANGUAGE_NAMES))('the %s catalog has every key in every plural form', (language) => {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expectedKeys = listKeys(i18n.getDataByLanguage('en')).flatMap((key) =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
      : [key],
  );

  expect(listKeys(i18n.getDataByLanguage(language)).sort()).toEqual([...new Set(expectedKeys)].sort());
});
