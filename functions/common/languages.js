// code, English name, native name, ISO 15924 script, locale for speech
const LANGUAGE_ROWS = [
  ['ar', 'Arabic', 'العربية', 'Arab', 'ar-EG'],
  ['az', 'Azerbaijani', 'Azərbaycan', 'Latn', 'az-AZ'],
  ['be', 'Belarusian', 'Беларуская', 'Cyrl', 'be-BY'],
  ['bg', 'Bulgarian', 'Български', 'Cyrl', 'bg-BG'],
  ['bn', 'Bengali', 'বাংলা', 'Beng', 'bn-BD'],
  ['bs', 'Bosnian', 'Bosanski', 'Latn', 'bs-BA'],
  ['ca', 'Catalan', 'Català', 'Latn', 'ca-ES'],
  ['cs', 'Czech', 'Čeština', 'Latn', 'cs-CZ'],
  ['da', 'Danish', 'Dansk', 'Latn', 'da-DK'],
  ['de', 'German', 'Deutsch', 'Latn', 'de-DE'],
  ['el', 'Greek', 'Ελληνικά', 'Grek', 'el-GR'],
  ['en', 'English', 'English', 'Latn', 'en-US'],
  ['es', 'Spanish', 'Español', 'Latn', 'es-ES'],
  ['et', 'Estonian', 'Eesti', 'Latn', 'et-EE'],
  ['fa', 'Persian', 'فارسی', 'Arab', 'fa-IR'],
  ['fi', 'Finnish', 'Suomi', 'Latn', 'fi-FI'],
  ['fr', 'French', 'Français', 'Latn', 'fr-FR'],
  ['gu', 'Gujarati', 'ગુજરાતી', 'Gujr', 'gu-IN'],
  ['he', 'Hebrew', 'עברית', 'Hebr', 'he-IL'],
  ['hi', 'Hindi', 'हिन्दी', 'Deva', 'hi-IN'],
  ['hr', 'Croatian', 'Hrvatski', 'Latn', 'hr-HR'],
  ['hu', 'Hungarian', 'Magyar', 'Latn', 'hu-HU'],
  ['id', 'Indonesian', 'Bahasa Indonesia', 'Latn', 'id-ID'],
  ['is', 'Icelandic', 'Íslenska', 'Latn', 'is-IS'],
  ['it', 'Italian', 'Italiano', 'Latn', 'it-IT'],
  ['ja', 'Japanese', '日本語', 'Jpan', 'ja-JP'],
  ['kn', 'Kannada', 'ಕನ್ನಡ', 'Knda', 'kn-IN'],
  ['ko', 'Korean', '한국어', 'Kore', 'ko-KR'],
  ['lt', 'Lithuanian', 'Lietuvių', 'Latn', 'lt-LT'],
  ['lv', 'Latvian', 'Latviešu', 'Latn', 'lv-LV'],
  ['ml', 'Malayalam', 'മലയാളം', 'Mlym', 'ml-IN'],
  ['ms', 'Malay', 'Bahasa Melayu', 'Latn', 'ms-MY'],
  ['nb', 'Norwegian', 'Norsk', 'Latn', 'nb-NO'],
  ['nl', 'Dutch', 'Nederlands', 'Latn', 'nl-NL'],
  ['pl', 'Polish', 'Polski', 'Latn', 'pl-PL'],
  ['pt', 'Portuguese', 'Português', 'Latn', 'pt-BR'],
  ['ro', 'Romanian', 'Română', 'Latn', 'ro-RO'],
  ['ru', 'Russian', 'Русский', 'Cyrl', 'ru-RU'],
  ['sk', 'Slovak', 'Slovenčina', 'Latn', 'sk-SK'],
  ['sl', 'Slovenian', 'Slovenščina', 'Latn', 'sl-SI'],
  ['sq', 'Albanian', 'Shqip', 'Latn', 'sq-AL'],
  ['sr', 'Serbian', 'Српски', 'Cyrl', 'sr-RS'],
  ['sv', 'Swedish', 'Svenska', 'Latn', 'sv-SE'],
  ['ta', 'Tamil', 'தமிழ்', 'Taml', 'ta-IN'],
  ['te', 'Telugu', 'తెలుగు', 'Telu', 'te-IN'],
  ['th', 'Thai', 'ไทย', 'Thai', 'th-TH'],
  ['tr', 'Turkish', 'Türkçe', 'Latn', 'tr-TR'],
  ['uk', 'Ukrainian', 'Українська', 'Cyrl', 'uk-UA'],
  ['vi', 'Vietnamese', 'Tiếng Việt', 'Latn', 'vi-VN'],
  ['zh-Hans', 'Chinese (Simplified)', '简体中文', 'Hans', 'zh-CN'],
  ['zh-Hant', 'Chinese (Traditional)', '繁體中文', 'Hant', 'zh-TW'],
];

const RIGHT_TO_LEFT_SCRIPTS = ['Arab', 'Hebr'];

/** The sourceLang that asks the server to detect the language. */
export const AUTO_LANGUAGE = 'auto';

export const LANGUAGES = LANGUAGE_ROWS.map(
  ([code, name, nativeName, script, locale]) => ({
    code,
    name,
    nativeName,
    script,
    locale,
    isRightToLeft: RIGHT_TO_LEFT_SCRIPTS.includes(script),
  }),
);

export const LANGUAGE_CODES = LANGUAGES.map(language => language.code);

const languagesByCode = new Map(
  LANGUAGES.map(language => [language.code, language]),
);

/** Returns the language with this BCP-47 `code`, or undefined. */
export function getLanguage(code) {
  return languagesByCode.get(code);
}
