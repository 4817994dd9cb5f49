import { useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useKeyboardRefresh } from '../../hooks/useKeyboardRefresh';
import { useServices } from '../../hooks/useServices';
import {
  selectIsKeyboardReady,
  selectKeyboardStatus,
  showKeyboardPicker,
} from '../../store/extensions';

/** The phase after enabling: Android selects the keyboard, and iOS grants it Full access. */
export const SECOND_PHASES = { android: 'select', ios: 'fullAccess' };

// Android ignores a request for the picker until the app's window has regained focus.
const PICKER_DELAY_MS = 400;

function selectSetupPhase(state, platform) {
  if (selectIsKeyboardReady(state)) {
    return 'ready';
  }
  return selectKeyboardStatus(state)?.isEnabled
    ? SECOND_PHASES[platform]
    : 'enable';
}

/**
 * Returns `enable`, `select`, `fullAccess` or `ready`. It confirms each advance with a haptic,
 * and opens Android's picker when the user returns from enabling the keyboard.
 */
export function useSetupPhase() {
  const dispatch = useDispatch();
  const { device, haptics } = useServices();
  const isAppActive = useIsAppActive();
  const phase = useSelector(state => selectSetupPhase(state, device.platform));
  const previousPhase = useRef(phase);
  useKeyboardRefresh();

  useEffect(() => {
    if (!isAppActive || previousPhase.current === phase) {
      return undefined;
    }
    const wasJustEnabled = previousPhase.current === 'enable';
    previousPhase.current = phase;
    if (wasJustEnabled || phase === 'ready') {
      haptics.confirm();
    }
    if (wasJustEnabled && phase === 'select') {
      const timer = setTimeout(
        () => dispatch(showKeyboardPicker()),
        PICKER_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }
    return undefined;
  }, [dispatch, haptics, isAppActive, phase]);

  return phase;
}
