import {
  flushRecords,
  selectConversationSessions,
  selectConversationTurns,
  selectGlossaryEntries,
  selectTranslations,
} from '../records';
import { Collection, getFieldNames } from '../records/collections';
import { selectAccount, selectIsPro, selectQuota } from '../session';

const EXPORT_FORMAT_VERSION = 1;

function omitSyncMetadata(collection, record) {
  return Object.fromEntries(
    ['id', ...getFieldNames(collection)].map(name => [name, record[name]]),
  );
}

function formatTimes(name, value) {
  return name.endsWith('At') && typeof value === 'number'
    ? new Date(value).toISOString()
    : value;
}

function collectPersonalData(state) {
  return {
    account: {
      ...selectAccount(state),
      plan: selectIsPro(state) ? 'pro' : 'free',
    },
    usage: selectQuota(state),
    preferences: state.preferences,
    translations: selectTranslations(state).map(row =>
      omitSyncMetadata(Collection.TRANSLATIONS, row),
    ),
    glossary: selectGlossaryEntries(state).map(entry =>
      omitSyncMetadata(Collection.GLOSSARY, entry),
    ),
    conversations: selectConversationSessions(state).map(session => ({
      ...omitSyncMetadata(Collection.SESSIONS, session),
      turns: selectConversationTurns(state, session.id).map(turn =>
        omitSyncMetadata(Collection.TURNS, turn),
      ),
    })),
  };
}

/** Opens the share sheet with one JSON file of the account, its settings and all its records. */
export function exportPersonalData() {
  return async (dispatch, getState, { clock, documents }) => {
    // Waits for loading, so that no stored record is missed.
    await dispatch(flushRecords());
    const data = {
      version: EXPORT_FORMAT_VERSION,
      exportedAt: clock.now(),
      ...collectPersonalData(getState()),
    };
    await documents.shareTextFile({
      fileName: 'tolka-data.json',
      mimeType: 'application/json',
      text: JSON.stringify(data, formatTimes, 2),
    });
  };
}
