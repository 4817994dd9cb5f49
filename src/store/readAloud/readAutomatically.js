import { selectIsAutoReadEnabled } from '../voice/voicePreferences';
import { enqueueUtterance } from './playback';

/** Queues `utterance` if automatic reading is on and a screen of `feature` is in front. */
export function readAutomatically(feature, utterance) {
  return (dispatch, getState, { appState }) => {
    if (selectIsAutoReadEnabled(getState()) && appState.isActive()) {
      dispatch(enqueueUtterance({ feature, ...utterance }));
    }
  };
}
