import { clearHistory } from '../records';
import { requestCacheClearing } from '../translation/cacheClearing';

/** Clears History, and the copies of its text in the server's cache. */
export function eraseHistory({ includeFavourites }) {
  return dispatch => {
    dispatch(requestCacheClearing());
    return dispatch(clearHistory({ includeFavourites }));
  };
}
