// Hermes has no Intl.PluralRules, which i18next requires.
import 'intl-pluralrules';

import { createInstance } from 'i18next';

import en from './locales/en';
import es from './locales/es';
import ja from './locales/ja';
import vi from './locales/vi';

export const RESOURCES = { en, es, ja, vi };

/** The interface follows the user's own language where Tolka has been translated into it. */
export function getInterfaceLang(nativeLang) {
  return nativeLang in RESOURCES ? nativeLang : 'en';
}

export function createI18n(interfaceLang) {
  const i18n = createInstance();
  i18n.init({
    resources: RESOURCES,
    lng: interfaceLang,
    fallbackLng: 'en',
    defaultNS: 'common',
    initAsync: false,
    // React renders strings as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
