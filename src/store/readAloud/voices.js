import { getLanguage } from '@tolka/common';

import { getLanguageSubtag } from '../../i18n/findDeviceLanguage';
import { selectCapabilities } from '../session';

const CANTONESE_LOCALE = 'zh-HK';

export function filterServerVoices(voices, languageCode) {
  return voices.filter(voice => voice.languageCodes.includes(languageCode));
}

export function selectHasServerVoice(state, languageCode) {
  return (
    filterServerVoices(selectCapabilities(state).voices, languageCode).length >
    0
  );
}

/** Resolves to the phone's voices for `languageCode`, those of the language's usual locale first. */
export function listPhoneVoices(languageCode) {
  return async (_dispatch, _getState, { speechSynthesizer }) => {
    const { locale } = getLanguage(languageCode);
    const voices = (await speechSynthesizer.listVoices()).filter(
      voice =>
        getLanguageSubtag(voice.locale) === getLanguageSubtag(locale) &&
        voice.locale !== CANTONESE_LOCALE,
    );
    return [
      ...voices.filter(voice => voice.locale === locale),
      ...voices.filter(voice => voice.locale !== locale),
    ];
  };
}
