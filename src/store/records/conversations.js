import { selectIsHistoryEnabled } from '../preferences';
import { deleteRecords, restoreRecords, saveRecords } from './changeRecords';
import { Collection } from './collections';
import {
  selectConversationSessionById,
  selectConversationTurns,
  selectLiveRecord,
} from './selectors';

/** A conversation that began with history off stays in memory even if history is turned on. */
function saveConversationRecord(collection, row, sessionId) {
  return (dispatch, getState) => {
    const isSessionOnly =
      !selectIsHistoryEnabled(getState()) ||
      selectConversationSessionById(getState(), sessionId)?.isSessionOnly;
    const [record] = dispatch(
      saveRecords(collection, [{ ...row, isSessionOnly }]),
    );
    return record;
  };
}

export function saveConversationSession(session) {
  return saveConversationRecord(Collection.SESSIONS, session, session.id);
}

export function saveConversationTurn(turn) {
  return (dispatch, getState) => {
    const { sessionId } = {
      ...selectLiveRecord(getState(), Collection.TURNS, turn.id),
      ...turn,
    };
    return dispatch(saveConversationRecord(Collection.TURNS, turn, sessionId));
  };
}

/** Returns `{session, turns}` as they were, for restoreConversationSession. */
export function deleteConversationSession(id) {
  return (dispatch, getState) => {
    const turnIds = selectConversationTurns(getState(), id).map(
      turn => turn.id,
    );
    const [session] = dispatch(deleteRecords(Collection.SESSIONS, [id]));
    const turns = dispatch(deleteRecords(Collection.TURNS, turnIds));
    return { session, turns };
  };
}

export function restoreConversationSession({ session, turns }) {
  return dispatch => {
    dispatch(restoreRecords(Collection.SESSIONS, [session]));
    dispatch(restoreRecords(Collection.TURNS, turns));
  };
}
