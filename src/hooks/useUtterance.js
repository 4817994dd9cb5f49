import { useDispatch, useSelector } from 'react-redux';

import {
  playUtterance,
  selectUtteranceStatus,
  stopPlayback,
} from '../store/readAloud/playback';

/** Returns the `status` of `utterance` (`idle`, `loading` or `playing`), and `toggle` to play or stop it. */
export function useUtterance(utterance) {
  const dispatch = useDispatch();
  const status = useSelector(state =>
    selectUtteranceStatus(state, utterance.id),
  );
  return {
    status,
    isActive: status !== 'idle',
    toggle: () =>
      dispatch(status === 'idle' ? playUtterance(utterance) : stopPlayback()),
  };
}
