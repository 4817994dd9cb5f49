import { getFieldNames, RECORD_FORMAT_VERSION } from '../records/collections';
import { isNewerRevision, SyncState } from '../records/revisions';

const METADATA_NAMES = [
  'userId',
  'isDeleted',
  'generation',
  'updatedAt',
  'revisionId',
];

// The rules can limit the size of a string, but not that of an array's elements.
const JSON_FIELD_NAMES = ['blocks', 'missingTerms'];

function copyFields(collection, source, convertJson) {
  const names = [
    ...METADATA_NAMES,
    ...(source.isDeleted ? [] : getFieldNames(collection)),
  ];
  return Object.fromEntries(
    names.map(name => {
      const isJson = JSON_FIELD_NAMES.includes(name) && source[name] !== null;
      return [name, isJson ? convertJson(source[name]) : source[name]];
    }),
  );
}

export function isNewerFormat(data) {
  return data.version > RECORD_FORMAT_VERSION;
}

export function canReplaceDocument(data, currentData) {
  return !isNewerFormat(currentData) && isNewerRevision(data, currentData);
}

export function convertToDocument(collection, record) {
  return {
    id: record.id,
    sessionId: record.sessionId,
    data: {
      version: RECORD_FORMAT_VERSION,
      ...copyFields(collection, record, JSON.stringify),
    },
  };
}

export function convertToRecord(collection, { id, sessionId, data }) {
  return {
    id,
    ...(sessionId && { sessionId }),
    ...copyFields(collection, data, JSON.parse),
    syncState: SyncState.SYNCED,
  };
}
