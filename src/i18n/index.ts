// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { englishStrings } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof englishStrings };
  }
}

export const i18n = createInstance({
  lng: 'en',
  resources: { en: { translation: englishStrings } },
  initAsync: false,
  // The output is plain text, not HTML.
  interpolation: { escapeValue: false },
}).use(initReactI18next);

void i18n.init();
