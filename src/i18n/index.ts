// Hermes has no Intl.PluralRules, which i18next needs before it starts.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as de from './locales/de';
import * as en from './locales/en';
import * as es from './locales/es';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Each language under its own name. */
export const LANGUAGE_NAMES = { en: 'English', de: 'Deutsch', es: 'Español' };

export type Language = keyof typeof LANGUAGE_NAMES;

export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as Language[];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: { translation: { ...en } },
    de: { translation: { ...de } },
    es: { translation: { ...es } },
  },
  lng: 'en',
  fallbackLng: 'en',
  interpolation: { escapeValue: false },
});
