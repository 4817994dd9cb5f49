import { AUTO_LANGUAGE } from '@tolka/common';

/** The format of a record, on the device and in Firestore. */
export const RECORD_FORMAT_VERSION = 1;

export const Collection = Object.freeze({
  GLOSSARY: 'glossaryEntries',
  TRANSLATIONS: 'translations',
  SESSIONS: 'conversationSessions',
  TURNS: 'conversationTurns',
});

/** Every collection, in the order of loading and syncing. */
export const COLLECTIONS = Object.values(Collection);

const SCHEMAS = {
  [Collection.GLOSSARY]: {
    requiredStrings: ['sourceLang', 'targetLang', 'sourceTerm', 'targetTerm'],
    timeField: 'createdAt',
    defaults: { note: null, enabled: true },
  },
  [Collection.TRANSLATIONS]: {
    requiredStrings: ['targetLang', 'sourceText', 'resultText'],
    timeField: 'createdAt',
    defaults: {
      kind: 'text',
      sourceLang: AUTO_LANGUAGE,
      detectedLang: null,
      favourite: false,
      romanization: null,
      missingTerms: [],
      imageUri: null,
      imageWidth: null,
      imageHeight: null,
      blocks: null,
    },
  },
  [Collection.SESSIONS]: {
    requiredStrings: ['langA', 'langB'],
    timeField: 'startedAt',
    defaults: { endedAt: null },
  },
  [Collection.TURNS]: {
    requiredStrings: ['sessionId', 'speaker', 'sourceText', 'resultText'],
    timeField: 'createdAt',
    defaults: { romanization: null, missingTerms: [] },
  },
};

export function getFieldNames(collection) {
  const { requiredStrings, timeField, defaults } = SCHEMAS[collection];
  return [...requiredStrings, timeField, ...Object.keys(defaults)];
}

/** Returns each field of `collection` from `values`, else from `fallback`, else its default. */
export function resolveFields(collection, values, { fallback, timeMs }) {
  const { timeField, defaults } = SCHEMAS[collection];
  const sources = [values, fallback ?? {}, defaults, { [timeField]: timeMs }];
  return Object.fromEntries(
    getFieldNames(collection).map(name => [
      name,
      sources.find(source => source[name] !== undefined)?.[name],
    ]),
  );
}

/** Returns the name of the first required field that `fields` lacks, or undefined. */
export function findMissingField(collection, fields) {
  const { requiredStrings, timeField } = SCHEMAS[collection];
  return Number.isFinite(fields[timeField])
    ? requiredStrings.find(name => typeof fields[name] !== 'string')
    : timeField;
}
