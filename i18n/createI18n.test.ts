import { getLocales } from 'expo-localization';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));

// Hermes has no Intl.PluralRules.
delete Intl.PluralRules;
const { createI18n, RESOURCES } = jest.requireActual('./createI18n');

/** Returns entries such as `auth.code.wrong {{count}}`, without plural suffixes. */
function listKeysWithPlaceholders(resource, prefix = '') {
  const keys = Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? `${prefix}${key.replace(/_\w+$/, '')} ${value.match(/{{\w+}}/g)?.sort() ?? ''}`
      : listKeysWithPlaceholders(value, `${prefix}${key}.`),
  );
  return [...new Set(keys)];
}

it.each(['ru', 'tt'])('has the same keys and placeholders in %s as in English', (language) => {
  expect(listKeysWithPlaceholders(RESOURCES[language])).toEqual(
    listKeysWithPlaceholders(RESOURCES.en),
  );
});

it.each([
  ['ru', ['1 проход', '2 прохода', '5 проходов', '21 проход']],
  ['tt', ['1 узу', '2 узу', '5 узу', '21 узу']],
])('uses the plural forms of %s without a native Intl.PluralRules', async (language, expected) => {
  const i18n = await createI18n(language);

  expect([1, 2, 5, 21].map((count) => i18n.t('attendance:row.eventCount', { count }))).toEqual(
    expected,
  );
});

it.each([
  ['tt', 'tt'],
  ['de', 'ru'],
])('starts a phone set to %s in %s', async (languageCode, expected) => {
  getLocales.mockReturnValue([{ languageCode }]);

  expect((await createI18n(null)).language).toBe(expected);
});
