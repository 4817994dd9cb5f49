import { getLanguage } from '@tolka/common';

const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];
const LANGUAGE_ALIASES = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };

/** Returns the language subtag of a BCP-47 `languageTag`. Android still reports some former ones. */
export function getLanguageSubtag(languageTag) {
  const [subtag] = languageTag.toLowerCase().split(/[-_]/);
  return LANGUAGE_ALIASES[subtag] ?? subtag;
}

/** Returns Tolka's code for a BCP-47 `languageTag` in any letter case, or undefined. */
export function matchLanguageTag(languageTag) {
  const [primaryTag, secondTag] = languageTag.toLowerCase().split(/[-_]/);
  if (primaryTag === 'zh') {
    return TRADITIONAL_CHINESE_SUBTAGS.includes(secondTag)
      ? 'zh-Hant'
      : 'zh-Hans';
  }
  return getLanguage(getLanguageSubtag(languageTag))?.code;
}

/** Returns the code of the first of the device's `languageTags` that Tolka knows, or `en`. */
export function findDeviceLanguage(languageTags) {
  return languageTags.map(matchLanguageTag).find(Boolean) ?? 'en';
}
