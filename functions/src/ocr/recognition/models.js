import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { AUTO_LANGUAGE, getLanguage } from '@tolka/common';

const require = createRequire(import.meta.url);

// A model is a Tesseract data file and what is known about its script:
// - `family` says how it shares a line with Paddle: 'latin', 'han', 'other' or 'rightToLeft'.
// - `signature` matches letters that tell its text from plain Latin or Chinese.
// - `resemblesLatin` is true when Paddle can mistake its capitals for Latin ones.
// - `isDenselyAccented` is true when most words have diacritics, so an unsure one is kept.
// - `hanVariant` is the Han standard that its text uses; see toHanVariant.
// - `verticalModel` reads its columns. Without one, a column is straightened first.

function defineInstalledModel(code, traits) {
  const dataPath = require.resolve(
    `@tesseract.js-data/${code}/4.0.0_best_int/${code}.traineddata.gz`,
  );
  return { code, dataPath, family: 'other', hasDictionary: true, ...traits };
}

function defineBundledModel(code, traits) {
  const dataUrl = new URL(`../data/${code}.traineddata.gz`, import.meta.url);
  return { code, dataPath: fileURLToPath(dataUrl), family: 'other', ...traits };
}

function defineLatinModel(code, signature) {
  return defineInstalledModel(code, { family: 'latin', signature });
}

const HAN_TRAITS = { family: 'han', signature: /\p{sc=Han}/u };
const CYRILLIC_TRAITS = {
  resemblesLatin: true,
  signature: /[бвгджзийлмнптфцчшщъыьэюяєїґБГДЖЗИЙЛПФЦЧШЩЫЭЮЯЄЇ]/,
};
const ARABIC_TRAITS = { family: 'rightToLeft', signature: /\p{sc=Arabic}/u };

export const LATIN_MODEL = defineBundledModel('Latin', { family: 'latin' });

const MODELS_BY_SCRIPT = {
  Latn: LATIN_MODEL,
  Jpan: defineInstalledModel('jpn', {
    family: 'han',
    signature: /[\p{sc=Hiragana}\p{sc=Katakana}円]/u,
    hanVariant: 'jp',
    verticalModel: defineInstalledModel('jpn_vert'),
  }),
  Hans: defineInstalledModel('chi_sim', HAN_TRAITS),
  Hant: defineInstalledModel('chi_tra', { ...HAN_TRAITS, hanVariant: 'tw' }),
  Kore: defineInstalledModel('kor', { signature: /[가-힣]/ }),
  Cyrl: defineBundledModel('rus', { ...CYRILLIC_TRAITS, hasDictionary: true }),
  Arab: defineInstalledModel('ara', ARABIC_TRAITS),
  Thai: defineInstalledModel('tha', { signature: /\p{sc=Thai}/u }),
  Deva: defineInstalledModel('hin', { signature: /\p{sc=Devanagari}/u }),
  Grek: defineInstalledModel('ell', {
    resemblesLatin: true,
    signature: /[α-ξπ-ωΓΔΘΛΞΠΣΦΨΩ]/,
  }),
  Hebr: defineInstalledModel('heb', {
    family: 'rightToLeft',
    signature: /\p{sc=Hebrew}/u,
  }),
};

const CYRILLIC_MODEL = defineBundledModel('Cyrillic', CYRILLIC_TRAITS);

const LATIN_MODELS_BY_LANGUAGE = {
  cs: defineLatinModel('ces', /[čěřůšžý]/i),
  de: defineLatinModel('deu', /[äöüß]/i),
  es: defineLatinModel('spa', /[áéíóúñ¡¿]/i),
  fr: defineLatinModel('fra', /[àâçéèêîôùûœ]/i),
  pl: defineLatinModel('pol', /[ąćęłńśźż]/i),
  pt: defineLatinModel('por', /[áãçêõ]/i),
  tr: defineLatinModel('tur', /[çğıİşü]/),
  vi: { ...defineLatinModel('vie', /[đơưẠ-ỹ]/i), isDenselyAccented: true },
};

const MODELS_BY_LANGUAGE = {
  en: defineLatinModel('eng'),
  uk: defineInstalledModel('ukr', { signature: /[іїєґ]/i }),
  be: CYRILLIC_MODEL,
  sr: CYRILLIC_MODEL,
  fa: defineBundledModel('Arabic', ARABIC_TRAITS),
  ...LATIN_MODELS_BY_LANGUAGE,
};

export const VIETNAMESE_MODEL = MODELS_BY_LANGUAGE.vi;

const AUTO_MODELS = [...Object.values(MODELS_BY_SCRIPT), VIETNAMESE_MODEL];

const RELATED_MODELS = new Map([
  [LATIN_MODEL, Object.values(LATIN_MODELS_BY_LANGUAGE)],
  [MODELS_BY_SCRIPT.Cyrl, [MODELS_BY_LANGUAGE.uk]],
  [MODELS_BY_SCRIPT.Arab, [MODELS_BY_LANGUAGE.fa]],
]);

/** Returns the models for other languages in the script of `model`. */
export function getRelatedModels(model) {
  return RELATED_MODELS.get(model) ?? [];
}

/** Returns the models that may read `sourceLang`: none when its script is not supported. */
export function getCandidateModels(sourceLang) {
  if (sourceLang === AUTO_LANGUAGE) {
    return AUTO_MODELS;
  }
  const model =
    MODELS_BY_LANGUAGE[sourceLang] ??
    MODELS_BY_SCRIPT[getLanguage(sourceLang).script];
  return model ? [model] : [];
}
