import { shallowEqual } from 'react-redux';

import { writeKeyboardPrefs } from './keyboardActions';

/** The layout in keyboard/data/layouts that suits each language. Any other language gets English. */
const LAYOUT_IDS_BY_LANGUAGE = {
  ar: 'ar',
  de: 'de',
  es: 'es',
  fr: 'fr',
  id: 'id',
  it: 'it',
  ja: 'ja-flick',
  ko: 'ko',
  nl: 'nl',
  pl: 'pl',
  pt: 'pt',
  ru: 'ru',
  tr: 'tr',
  uk: 'uk',
  vi: 'vi',
};

function getDefaultLayouts(nativeLang) {
  return [LAYOUT_IDS_BY_LANGUAGE[nativeLang], 'en'].filter(Boolean);
}

/** Enables the layout of `nativeLang`, unless the user has chosen their own layouts. */
export function applyDefaultLayouts(nativeLang, previousNativeLang) {
  return writeKeyboardPrefs(({ enabledLayouts: storedLayouts }) => {
    const isDefault =
      storedLayouts === undefined ||
      (previousNativeLang !== undefined &&
        shallowEqual(storedLayouts, getDefaultLayouts(previousNativeLang)));
    const enabledLayouts = getDefaultLayouts(nativeLang);
    return isDefault ? { enabledLayouts, activeLayout: enabledLayouts[0] } : {};
  });
}
