import { selectTranslationById, setTranslationFavourite } from '../records';
import { showToast } from '../toast';

/** Saves the History row `id` to the phrasebook or removes it, and confirms a save with a toast. */
export function setFavourite(id, favourite) {
  return (dispatch, getState) => {
    dispatch(setTranslationFavourite({ id, favourite }));
    if (favourite) {
      const isSessionOnly = selectTranslationById(
        getState(),
        id,
      )?.isSessionOnly;
      dispatch(
        showToast(
          isSessionOnly
            ? { messageKey: 'common:savedForSession', tone: 'info' }
            : { messageKey: 'common:savedToPhrasebook' },
        ),
      );
    }
  };
}
