import { readAutomatically } from '../readAloud/readAutomatically';
import {
  saveConversationTurn,
  selectConversationSessionById,
  selectConversationTurns,
} from '../records';
import { translateText } from '../translation/translateText';
import { SpeechProblem } from '../voice/dictation';
import {
  addPendingTurn,
  createTurnUtterance,
  getSpeakerPair,
  removeFirstPendingTurn,
  selectActiveSession,
  selectFirstPendingTurn,
  selectTurnFailure,
  settleTurn,
} from './conversation';
import { ensureActiveSession } from './sessionActions';

function selectTurn(state, { id, sessionId }) {
  return selectConversationTurns(state, sessionId).findLast(
    turn => turn.id === id,
  );
}

/** Reads the translated turns in the order they were spoken, whatever the order of the responses. */
function readSettledTurns() {
  return (dispatch, getState) => {
    while (selectFirstPendingTurn(getState())?.isSettled) {
      const turn = selectTurn(getState(), selectFirstPendingTurn(getState()));
      const session = selectActiveSession(getState());
      dispatch(removeFirstPendingTurn());
      if (turn?.resultText && turn.sessionId === session?.id) {
        dispatch(
          readAutomatically('conversation', createTurnUtterance(session, turn)),
        );
      }
    }
  };
}

/** A turn's id is its draftId. `isDraftCounted` says that `transcribe` has counted it already. */
function translateTurn(turn, isDraftCounted) {
  return async (dispatch, getState) => {
    const session = selectConversationSessionById(getState(), turn.sessionId);
    dispatch(addPendingTurn(turn));
    try {
      const result = await dispatch(
        translateText({
          text: turn.sourceText,
          ...getSpeakerPair(session, turn.speaker),
          kind: 'voice',
          draftId: turn.id,
          isDraftCounted,
        }),
      );
      // Saving a turn that was deleted meanwhile would bring it back.
      if (selectTurn(getState(), turn)) {
        dispatch(saveConversationTurn({ id: turn.id, ...result }));
      }
      dispatch(settleTurn({ id: turn.id }));
    } catch ({ reason }) {
      dispatch(
        settleTurn({ id: turn.id, failure: { reason, isDraftCounted } }),
      );
    }
    dispatch(readSettledTurns());
  };
}

/** Translates a failed `turn` again, and resolves to the reason if it fails again. */
export function retryTurn(turn) {
  return async (dispatch, getState) => {
    const getFailure = () => selectTurnFailure(getState(), turn.id);
    await dispatch(translateTurn(turn, getFailure()?.isDraftCounted));
    return getFailure()?.reason;
  };
}

/** Stores a Microphone's speech, or typed `text`, as a turn, and translates it unless it was interrupted. */
export function addTurn({
  text,
  languageCode,
  draftId,
  isDraftCounted,
  isInterrupted,
}) {
  return async (dispatch, getState, { clock }) => {
    const session = dispatch(ensureActiveSession());
    const lastTurn = selectConversationTurns(getState(), session.id).at(-1);
    const turn = dispatch(
      saveConversationTurn({
        id: draftId,
        sessionId: session.id,
        speaker: languageCode === session.langA ? 'A' : 'B',
        sourceText: text,
        resultText: '',
        // Turns are ordered by createdAt, and the phone's clock can go back.
        createdAt: Math.max(clock.now(), (lastTurn?.createdAt ?? 0) + 1),
      }),
    );
    if (isInterrupted) {
      dispatch(
        settleTurn({
          id: turn.id,
          failure: { reason: SpeechProblem.INTERRUPTED },
        }),
      );
    } else {
      await dispatch(translateTurn(turn, isDraftCounted));
    }
  };
}
