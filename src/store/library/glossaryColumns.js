import { LANGUAGES } from '@tolka/common';

import { matchLanguageTag } from '../../i18n/findDeviceLanguage';

export const EXPORT_HEADER = [
  'Source term',
  'Target term',
  'Source language',
  'Target language',
  'Note',
  'Enabled',
];

const COLUMN_TITLES = {
  sourceTerm: /^(source( term| text| word)?|terms?|original|word)$/,
  targetTerm: /^(target( term| text| word)?|translation|translated term)$/,
  sourceLang: /^source lang(uage)?( code)?$/,
  targetLang: /^target lang(uage)?( code)?$/,
  note: /^(notes?|comments?|description)$/,
  enabled: /^(enabled|active)$/,
};

const LANGUAGE_TAG = /^[a-z]{2}([-_][a-z]{2,4})?$/i;

/** Returns the code for a cell that holds a language's tag (`EN`, `pt-BR`) or name, or undefined. */
export function parseLanguage(cell) {
  const name = cell.trim().toLowerCase();
  const namedLanguage = LANGUAGES.find(language =>
    [language.name.toLowerCase(), language.nativeName.toLowerCase()].includes(
      name,
    ),
  );
  return (
    namedLanguage?.code ??
    (LANGUAGE_TAG.test(name) ? matchLanguageTag(name) : undefined)
  );
}

/**
 * Returns `{columns, languagePair}` if `cells` is a header, else null. `columns` maps each field
 * to its index. A header names its columns either by role or by their languages.
 */
export function parseHeader(cells) {
  const titles = cells.map(cell =>
    cell
      .replace(/([a-z])([A-Z])/g, '$1 $2')
      .replace(/[\s_-]+/g, ' ')
      .trim()
      .toLowerCase(),
  );
  const columns = Object.fromEntries(
    Object.entries(COLUMN_TITLES).map(([field, pattern]) => [
      field,
      titles.findIndex(title => pattern.test(title)),
    ]),
  );
  if (columns.sourceTerm >= 0 && columns.targetTerm >= 0) {
    return { columns };
  }
  const [sourceLang, targetLang] = cells.slice(0, 2).map(parseLanguage);
  if (sourceLang && targetLang && sourceLang !== targetLang) {
    return {
      columns: { ...columns, sourceTerm: 0, targetTerm: 1 },
      languagePair: { sourceLang, targetLang },
    };
  }
  return null;
}

/** Returns the columns of a row with no header: two terms, then DeepL's two language tags or a note. */
export function getDefaultColumns(cells) {
  const hasLanguages =
    cells.length >= 4 &&
    cells
      .slice(2, 4)
      .every(cell => LANGUAGE_TAG.test(cell.trim()) || parseLanguage(cell));
  return hasLanguages
    ? {
        sourceTerm: 0,
        targetTerm: 1,
        sourceLang: 2,
        targetLang: 3,
        note: 4,
        enabled: 5,
      }
    : { sourceTerm: 0, targetTerm: 1, note: 2 };
}
