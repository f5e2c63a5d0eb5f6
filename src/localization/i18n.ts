import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { findBestLanguageTag } from 'react-native-localize';

import colors from './locales/en.colors.json';
import strings from './locales/en.json';
import legal from './locales/en.legal.json';

/** All share one translation. The region selects the date format. */
const LANGUAGE_TAGS = ['en-GB', 'en-US'];

const translation = { ...strings, colors, legal };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: findBestLanguageTag(LANGUAGE_TAGS)?.languageTag ?? LANGUAGE_TAGS[0],
  fallbackLng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text, not HTML.
  interpolation: { escapeValue: false },
});
