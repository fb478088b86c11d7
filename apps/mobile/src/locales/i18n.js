// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import ar from './ar.json';
import en from './en.json';
import { formatNumber } from './format';

export const LANGUAGES = ['en', 'ar'];

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: en }, ar: { translation: ar } },
  interpolation: { escapeValue: false },
});

i18n.services.formatter.add('number', formatNumber);
// Keeps a name in another script from reordering the sentence around it.
i18n.services.formatter.add('isolate', (text) => `\u2068${text}\u2069`);
