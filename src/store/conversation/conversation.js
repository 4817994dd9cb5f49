import { createSelector, createSlice } from '@reduxjs/toolkit';

import { personalDataCleared } from '../account/personalDataCleared';
import {
  selectConversationSessionById,
  selectConversationTurns,
} from '../records';
import { selectConversationPair } from '../voice/voicePreferences';

const initialState = {
  sessionId: null,
  // `{id, sessionId, isSettled}` for each turn that is being translated or awaits an earlier one.
  pendingTurns: [],
  // Turn id → `{reason, isDraftCounted}`.
  failuresByTurnId: {},
};

export const conversationSlice = createSlice({
  name: 'conversation',
  initialState,
  reducers: {
    setActiveSessionId(state, { payload }) {
      state.sessionId = payload;
    },
    addPendingTurn(state, { payload: { id, sessionId } }) {
      state.pendingTurns = state.pendingTurns.filter(turn => turn.id !== id);
      state.pendingTurns.push({ id, sessionId, isSettled: false });
      delete state.failuresByTurnId[id];
    },
    settleTurn(state, { payload: { id, failure } }) {
      const pendingTurn = state.pendingTurns.find(turn => turn.id === id);
      if (pendingTurn) {
        pendingTurn.isSettled = true;
      }
      if (failure) {
        state.failuresByTurnId[id] = failure;
      }
    },
    removeFirstPendingTurn(state) {
      state.pendingTurns.shift();
    },
  },
  extraReducers: builder =>
    builder.addCase(personalDataCleared, () => initialState),
  selectors: {
    selectFirstPendingTurn: state => state.pendingTurns[0],
    selectIsTurnTranslating: (state, id) =>
      state.pendingTurns.some(turn => turn.id === id && !turn.isSettled),
    selectTurnFailure: (state, id) => state.failuresByTurnId[id],
  },
});

export const {
  setActiveSessionId,
  addPendingTurn,
  settleTurn,
  removeFirstPendingTurn,
} = conversationSlice.actions;

export const {
  selectFirstPendingTurn,
  selectIsTurnTranslating,
  selectTurnFailure,
} = conversationSlice.selectors;

/** Returns the session in progress, or undefined. It may have been ended or deleted elsewhere. */
export function selectActiveSession(state) {
  const session = selectConversationSessionById(
    state,
    state.conversation.sessionId,
  );
  return session?.endedAt === null ? session : undefined;
}

/** Returns `{langA, langB}` of the session in progress, or of the next one. */
export const selectConversationLanguages = createSelector(
  [selectActiveSession, selectConversationPair],
  (session, { sourceLang, targetLang }) => ({
    langA: session?.langA ?? sourceLang,
    langB: session?.langB ?? targetLang,
  }),
);

/** Returns the direction in which the turns of `speaker` (`A` or `B`) are translated. */
export function getSpeakerPair({ langA, langB }, speaker) {
  return speaker === 'A'
    ? { sourceLang: langA, targetLang: langB }
    : { sourceLang: langB, targetLang: langA };
}

export function createTurnUtterance(languages, turn) {
  return {
    id: turn.id,
    text: turn.resultText,
    languageCode: getSpeakerPair(languages, turn.speaker).targetLang,
  };
}

export function selectActiveTurns(state) {
  return selectConversationTurns(state, selectActiveSession(state)?.id);
}
