import {
  deleteConversationSession,
  deleteGlossaryEntry,
  deleteTranslations,
  restoreConversationSession,
  restoreGlossaryEntry,
  restoreTranslations,
} from '../records';
import { showToast } from '../toast';

export function deleteTranslationWithUndo(id) {
  return dispatch => {
    const rows = dispatch(deleteTranslations([id]));
    dispatch(
      showToast({
        messageKey: 'history:deleted',
        onUndo: () => dispatch(restoreTranslations(rows)),
      }),
    );
  };
}

export function deleteConversationWithUndo(id) {
  return dispatch => {
    const conversation = dispatch(deleteConversationSession(id));
    dispatch(
      showToast({
        messageKey: 'history:deleted',
        onUndo: () => dispatch(restoreConversationSession(conversation)),
      }),
    );
  };
}

export function deleteGlossaryEntryWithUndo(id) {
  return dispatch => {
    const entry = dispatch(deleteGlossaryEntry(id));
    function restoreEntry() {
      if (dispatch(restoreGlossaryEntry(entry)).error) {
        dispatch(
          showToast({ messageKey: 'glossary:errors.DUPLICATE', tone: 'info' }),
        );
      }
    }
    dispatch(
      showToast({ messageKey: 'glossary:deleted', onUndo: restoreEntry }),
    );
  };
}
