// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { ar } from '@/locales/ar';
import { en } from '@/locales/en';
import { resolveLanguage } from '@/locales/resolve-language';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: resolveLanguage('system'),
  fallbackLng: 'en',
  resources: { en: { translation: en }, ar: { translation: ar } },
  // React Native renders interpolated values as text.
  interpolation: { escapeValue: false },
});
