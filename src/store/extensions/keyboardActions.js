import { showToast } from '../toast';
import {
  DEFAULT_KEYBOARD_PREFS,
  setKeyboardPrefs,
  setKeyboardStatus,
} from './extensions';

/** Reads the keyboard's status, and the prefs that the user may have changed on it. */
export function refreshKeyboard() {
  return async (dispatch, _getState, { keyboardBridge }) => {
    dispatch(setKeyboardStatus(await keyboardBridge.getStatus()));
    dispatch(setKeyboardPrefs(await keyboardBridge.readPrefs()));
  };
}

export function openKeyboardSettings() {
  return (_dispatch, _getState, { keyboardBridge }) =>
    keyboardBridge.openSettings();
}

/** Android only. The choice is reported by the next refreshKeyboard. */
export function showKeyboardPicker() {
  return (_dispatch, _getState, { keyboardBridge }) =>
    keyboardBridge.showPicker();
}

/**
 * Merges `getChanges(storedFields)` into the stored prefs. Resolves to whether they were stored; a
 * failure shows a toast.
 */
export function writeKeyboardPrefs(getChanges) {
  return async (dispatch, _getState, { keyboardBridge }) => {
    try {
      dispatch(setKeyboardPrefs(await keyboardBridge.updatePrefs(getChanges)));
      return true;
    } catch {
      dispatch(
        showToast({ messageKey: 'common:storage.writeFailed', tone: 'danger' }),
      );
      return false;
    }
  };
}

/** Stores `changes`, which are fields of KeyboardPrefs other than the layouts. */
export function updateKeyboardPrefs(changes) {
  return writeKeyboardPrefs(() => changes);
}

/**
 * Stores `getLayouts(enabledLayouts)` as the enabled layouts, in the globe key's order. An empty
 * list is ignored. If the active layout is no longer enabled, the first one becomes active.
 */
export function updateEnabledLayouts(getLayouts) {
  return writeKeyboardPrefs(storedFields => {
    const prefs = { ...DEFAULT_KEYBOARD_PREFS, ...storedFields };
    const enabledLayouts = getLayouts(prefs.enabledLayouts);
    const activeLayout = enabledLayouts.includes(prefs.activeLayout)
      ? prefs.activeLayout
      : enabledLayouts[0];
    return activeLayout ? { enabledLayouts, activeLayout } : {};
  });
}

/** The keyboard erases its learned words before it next suggests any. */
export function clearLearnedWords() {
  return (dispatch, _getState, { clock }) =>
    dispatch(updateKeyboardPrefs({ learnedWordsResetAtMs: clock.now() }));
}

/** Removes this person's settings, queued rows and learned words from the extensions. */
export function clearExtensionData() {
  return (dispatch, _getState, { keyboardBridge }) =>
    Promise.all([
      keyboardBridge.removeUserDocuments(),
      dispatch(clearLearnedWords()),
      // Sending text from the keyboard is each person's own choice.
      dispatch(updateKeyboardPrefs({ translateOn: false, targetLang: null })),
    ]);
}
