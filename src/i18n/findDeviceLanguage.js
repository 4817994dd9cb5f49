import { getLanguage } from '@tolka/common';

const TRADITIONAL_CHINESE_TAG = /-(Hant|TW|HK|MO)\b/;
const LANGUAGE_ALIASES = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };

function toLanguageCode(languageTag) {
  const [primaryTag] = languageTag.split('-');
  if (primaryTag === 'zh') {
    const isTraditional =
      !languageTag.includes('Hans') &&
      TRADITIONAL_CHINESE_TAG.test(languageTag);
    return isTraditional ? 'zh-Hant' : 'zh-Hans';
  }
  return LANGUAGE_ALIASES[primaryTag] ?? primaryTag;
}

/** Returns the code of the first of the device's BCP-47 `languageTags` that Tolka knows, or `en`. */
export function findDeviceLanguage(languageTags) {
  return languageTags.map(toLanguageCode).find(getLanguage) ?? 'en';
}
