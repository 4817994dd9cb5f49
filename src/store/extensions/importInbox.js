import {
  flushRecords,
  saveTranslation,
  selectTranslationById,
} from '../records';
import { selectClearCount, setOpenRequest } from './extensions';

/** After this long, opening the app no longer means continuing with the share. */
export const OPEN_REQUEST_LIFETIME_MS = 60 * 60 * 1000;

/** Saves an entry as a History row. Saving it again changes nothing. */
function saveEntry({ row, photoUri }) {
  return async (dispatch, getState, { photoFiles }) => {
    const clearCount = selectClearCount(getState());
    const { photo, createdAtMs, ...fields } = row;
    const photoFields = photo && {
      // Swift omits a nil field.
      blocks: photo.blocks.map(block => ({ translation: null, ...block })),
      imageWidth: photo.width,
      imageHeight: photo.height,
      imageUri:
        selectTranslationById(getState(), row.id)?.imageUri ??
        (await photoFiles.importImage({ uri: photoUri })).fileName,
    };
    // The user may have signed out while the photo was being copied.
    if (selectClearCount(getState()) === clearCount) {
      dispatch(
        saveTranslation({ ...fields, ...photoFields, createdAt: createdAtMs }),
      );
    }
  };
}

/** An entry is removed only once its row is on disk, and one that fails does not block the rest. */
function importRows() {
  return async (dispatch, getState, { keyboardBridge }) => {
    const clearCount = selectClearCount(getState());
    const entries = await keyboardBridge.readInbox();
    if (entries.length === 0 || selectClearCount(getState()) !== clearCount) {
      return;
    }
    const results = await Promise.allSettled(
      entries.map(entry => dispatch(saveEntry(entry))),
    );
    if (await dispatch(flushRecords())) {
      const savedEntries = entries.filter(
        (_entry, index) => results[index].status === 'fulfilled',
      );
      await Promise.all(savedEntries.map(keyboardBridge.removeEntry));
    }
  };
}

function importOpenRequest() {
  return async (dispatch, _getState, { keyboardBridge, clock }) => {
    const entry = await keyboardBridge.readOpenRequest();
    if (!entry) {
      return;
    }
    const { id, sourceText, resultText, sourceLang, targetLang } = entry.row;
    const isCurrent =
      clock.now() - entry.row.createdAtMs < OPEN_REQUEST_LIFETIME_MS;
    if (isCurrent && resultText === '') {
      dispatch(setOpenRequest({ text: sourceText, sourceLang, targetLang }));
    } else if (isCurrent) {
      // With history off, the row was not in the inbox.
      await dispatch(saveEntry(entry));
      dispatch(setOpenRequest({ translationId: id }));
    }
    await keyboardBridge.removeEntry(entry);
  };
}

/** Brings in what the keyboard and the share extension left while the app was not running. */
export function importInbox() {
  return async dispatch => {
    await dispatch(importRows());
    await dispatch(importOpenRequest());
  };
}
