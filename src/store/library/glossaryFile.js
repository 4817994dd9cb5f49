import Papa from 'papaparse';

import {
  EXPORT_HEADER,
  getDefaultColumns,
  parseHeader,
  parseLanguage,
} from './glossaryColumns';
import { cleanEntryTexts, findNoteError, findTermError } from './glossaryRules';

export const MAX_FILE_SIZE = 2 * 1024 * 1024;

// Spreadsheets run a cell that starts with one of these as a formula, unless an apostrophe
// precedes it. A cell that has such apostrophes of its own gets one more, so that it reads back.
const FORMULA_START = /^'*[=+\-@\t\r]/;
const ESCAPED_FORMULA_PREFIX = /^'(?='*[=+\-@\t\r])/;

const NOT_UTF8_TEXT = /[\uFFFD\0]/;
const EXCEL_DELIMITER_HINT = /^\uFEFF?sep=./;
const DELIMITERS = ['\t', ';', ','];
const SAMPLED_ROW_COUNT = 50;
const MAX_TITLE_ROW_COUNT = 5;
const DISABLED_VALUE = /^(false|no|off|0)$/i;

export function formatGlossaryFile(entries) {
  const rows = entries.map(entry => [
    entry.sourceTerm,
    entry.targetTerm,
    entry.sourceLang,
    entry.targetLang,
    entry.note ?? '',
    entry.enabled,
  ]);
  // Excel reads a CSV file as UTF-8 only if it starts with a byte-order mark.
  return (
    Papa.BYTE_ORDER_MARK +
    Papa.unparse([EXPORT_HEADER, ...rows], { escapeFormulae: FORMULA_START })
  );
}

function countFilledCells(cells) {
  return cells.filter(cell => cell.trim() !== '').length;
}

/** Returns the delimiter that gives the most rows a pair of terms. Papa's own guess needs even rows. */
function findDelimiter(text) {
  const pairCounts = DELIMITERS.map(
    delimiter =>
      Papa.parse(text, { delimiter, preview: SAMPLED_ROW_COUNT }).data.filter(
        cells => countFilledCells(cells) >= 2,
      ).length,
  );
  return DELIMITERS[pairCounts.indexOf(Math.max(...pairCounts))];
}

/** Returns the non-blank rows as `{rowNumber, cells}`, without the columns that are blank at the left. */
function readRows(text) {
  const delimiter = findDelimiter(text);
  const quoted = Papa.parse(text, { delimiter });
  // DeepL's TSV does not quote, so a quotation mark that is not valid quoting is part of a term.
  const isUnquoted = delimiter === '\t' && quoted.errors.length > 0;
  if (!isUnquoted && quoted.errors.length > 0) {
    return { error: 'BROKEN_QUOTES', rowNumber: quoted.errors[0].row + 1 };
  }
  const rows = (
    isUnquoted ? Papa.parse(text, { delimiter, fastMode: true }) : quoted
  ).data
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .filter(({ cells }) => countFilledCells(cells) > 0);
  const firstColumn = rows.reduce(
    (minimum, { cells }) =>
      Math.min(
        minimum,
        cells.findIndex(cell => cell.trim() !== ''),
      ),
    Infinity,
  );
  return {
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.slice(firstColumn),
    })),
  };
}

/** The header is the first row with two values, below any one-cell title rows. */
function findHeader(rows) {
  const index = rows
    .slice(0, MAX_TITLE_ROW_COUNT)
    .findIndex(({ cells }) => countFilledCells(cells) >= 2);
  const header = index >= 0 && parseHeader(rows[index].cells);
  return header
    ? { ...header, firstDataIndex: index + 1 }
    : { firstDataIndex: 0 };
}

function parseRow({ rowNumber, cells }, header) {
  const columns = header.columns ?? getDefaultColumns(cells);
  const getCell = field =>
    (cells[columns[field]] ?? '').replace(ESCAPED_FORMULA_PREFIX, '');
  const texts = {
    sourceTerm: getCell('sourceTerm'),
    targetTerm: getCell('targetTerm'),
    note: getCell('note'),
  };
  const languageCells = [
    getCell('sourceLang').trim(),
    getCell('targetLang').trim(),
  ];
  const [sourceLang, targetLang] = languageCells.map(parseLanguage);
  const hasLanguageCells = languageCells.some(cell => cell !== '');
  const hasValidLanguages =
    sourceLang && targetLang && sourceLang !== targetLang;

  return {
    rowNumber,
    entry: {
      ...cleanEntryTexts(texts),
      ...(hasLanguageCells ? { sourceLang, targetLang } : header.languagePair),
      enabled: !DISABLED_VALUE.test(getCell('enabled').trim()),
    },
    error:
      findTermError(texts.sourceTerm) ??
      findTermError(texts.targetTerm) ??
      findNoteError(texts.note) ??
      (hasLanguageCells && !hasValidLanguages ? 'UNKNOWN_LANGUAGE' : undefined),
  };
}

/**
 * Parses CSV or TSV `text` into `{rows}`, each `{rowNumber, entry, error}`. An entry has no
 * languages when the file names none. An unusable file gives `{error}`, a key of
 * `glossary:fileErrors`, with a `rowNumber` where one applies.
 */
export function parseGlossaryFile(text) {
  if (NOT_UTF8_TEXT.test(text)) {
    return { error: 'NOT_TEXT' };
  }
  const { rows, ...failure } = readRows(
    text.replace(EXCEL_DELIMITER_HINT, '').replace(/\r\n?/g, '\n'),
  );
  if (!rows) {
    return failure;
  }
  const header = findHeader(rows);
  const dataRows = rows.slice(header.firstDataIndex);
  if (!dataRows.some(({ cells }) => countFilledCells(cells) >= 2)) {
    return { error: 'NO_TERMS' };
  }
  return { rows: dataRows.map(row => parseRow(row, header)) };
}
