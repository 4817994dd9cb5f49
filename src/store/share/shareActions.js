import { AUTO_LANGUAGE } from '@tolka/common';

import { selectIsHistoryEnabled, selectNativeLang } from '../preferences';
import { saveTranslation, selectTranslations } from '../records';
import { showToast } from '../toast';
import { disableReplace, dismissShare } from './share';

export const SHARE_KIND = 'share';

/** Returns the language pair that a share starts with. */
export function selectInitialLanguages(state) {
  return { sourceLang: AUTO_LANGUAGE, targetLang: selectNativeLang(state) };
}

/** Returns to the app that sent `share`. */
export function closeShare(share) {
  return (dispatch, _getState, { shareInbox }) => {
    dispatch(dismissShare(share.id));
    return shareInbox.close(share);
  };
}

/** Replaces the sender's selection with `text`, or withdraws Replace if its field is gone. */
export function replaceSelection(share, text) {
  return async (dispatch, _getState, { shareInbox }) => {
    if (await shareInbox.replaceText(share, text)) {
      dispatch(dismissShare(share.id));
    } else {
      dispatch(disableReplace(share.id));
      dispatch(showToast({ messageKey: 'share:replaceFailed', tone: 'info' }));
    }
  };
}

function selectDuplicateRow(state, result) {
  const isSessionOnly = !selectIsHistoryEnabled(state);
  return selectTranslations(state).find(
    row =>
      row.kind === SHARE_KIND &&
      !row.blocks &&
      Boolean(row.isSessionOnly) === isSessionOnly &&
      ['sourceText', 'resultText', 'targetLang'].every(
        field => row[field] === result[field],
      ),
  );
}

/** Writes `result` to History and returns its row. An identical earlier row moves to the top. */
export function recordSharedText(result) {
  return (dispatch, getState, { clock }) =>
    dispatch(
      saveTranslation({
        ...selectDuplicateRow(getState(), result),
        ...result,
        kind: SHARE_KIND,
        createdAt: clock.now(),
      }),
    );
}
