export {
  clearOpenRequest,
  selectIsKeyboardReady,
  selectKeyboardPrefs,
  selectKeyboardStatus,
  selectOpenRequest,
} from './extensions';
export {
  clearLearnedWords,
  openKeyboardSettings,
  refreshKeyboard,
  showKeyboardPicker,
  updateEnabledLayouts,
  updateKeyboardPrefs,
} from './keyboardActions';
