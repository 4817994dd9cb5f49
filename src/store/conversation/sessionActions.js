import { saveConversationSession } from '../records';
import { showToast } from '../toast';
import { setConversationPair } from '../voice/voicePreferences';
import {
  selectActiveSession,
  selectConversationLanguages,
  setActiveSessionId,
} from './conversation';

/** Returns the session in progress, starting one if there is none. */
export function ensureActiveSession() {
  return (dispatch, getState) => {
    const session =
      selectActiveSession(getState()) ??
      dispatch(
        saveConversationSession(selectConversationLanguages(getState())),
      );
    dispatch(setActiveSessionId(session.id));
    return session;
  };
}

export function endConversation() {
  return (dispatch, getState, { clock }) => {
    const session = selectActiveSession(getState());
    if (!session) {
      return;
    }
    const { isSessionOnly } = dispatch(
      saveConversationSession({ id: session.id, endedAt: clock.now() }),
    );
    dispatch(setActiveSessionId(null));
    dispatch(
      showToast(
        isSessionOnly
          ? { messageKey: 'common:savedForSession', tone: 'info' }
          : { messageKey: 'voice:conversation.saved' },
      ),
    );
  };
}

/** Makes the saved session `id` the one in progress, ending any other. */
export function resumeConversation(id) {
  return (dispatch, getState) => {
    if (selectActiveSession(getState())?.id !== id) {
      dispatch(endConversation());
      dispatch(saveConversationSession({ id, endedAt: null }));
      dispatch(setActiveSessionId(id));
    }
  };
}

/** A session has one pair of languages, so a change ends and saves the session in progress. */
export function changeConversationPair(languagePair) {
  return (dispatch, getState) => {
    const { langA, langB } = selectConversationLanguages(getState());
    if (
      languagePair.sourceLang !== langA ||
      languagePair.targetLang !== langB
    ) {
      dispatch(endConversation());
      dispatch(setConversationPair(languagePair));
    }
  };
}
