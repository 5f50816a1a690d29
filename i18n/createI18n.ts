// Hermes has no Intl.PluralRules, and i18next reads it when it initialises.
import 'intl-pluralrules';
import { DEFAULT_LANGUAGE, languageSchema, type Language } from '@balam/contract/primitives';
import { getLocales } from 'expo-localization';
import { createInstance, type i18n as I18n } from 'i18next';
import { en } from './resources/en';
import { ru } from './resources/ru';
import { tt } from './resources/tt';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const RESOURCES: Record<Language, typeof en> = { ru, tt, en };

/** Uses `storedLanguage`, else the phone's language when it is supported, else Russian. */
export async function createI18n(storedLanguage: string | null): Promise<I18n> {
  const i18n = createInstance();
  await i18n.init({
    resources: RESOURCES,
    lng: languageSchema
      .catch(DEFAULT_LANGUAGE)
      .parse(storedLanguage ?? getLocales()[0].languageCode),
    fallbackLng: DEFAULT_LANGUAGE,
    defaultNS: 'common',
    // React Native renders text, never markup.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
