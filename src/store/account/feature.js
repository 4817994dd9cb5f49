import { createTaskQueue } from '../../utils/createTaskQueue';
import { selectIsOnline } from '../network';
import { selectSyncUid, selectUid } from '../session';
import { showToast } from '../toast';
import {
  combineStops,
  runSelectorEffect,
  watchSelector,
} from '../watchSelector';
import { recoverDeletion } from './deleteAccount';

/** Runs at start, on reconnecting and when the user changes; each of those retries a failure. */
function startDeletionRecovery(store) {
  const enqueue = createTaskQueue();
  return runSelectorEffect(
    store,
    state => selectIsOnline(state) && selectUid(state),
    uid => {
      if (uid) {
        enqueue(() => store.dispatch(recoverDeletion())).catch(() => {});
      }
    },
  );
}

/** Sync is suspended while the user signs in or out, so any other change came from elsewhere. */
function announceEndedSessions(store) {
  return watchSelector(store, selectSyncUid, uid => {
    if (uid === null && !store.getState().sync.isSuspended) {
      store.dispatch(
        showToast({ messageKey: 'account:sessionEnded.title', tone: 'info' }),
      );
    }
  });
}

export const accountFeature = {
  start: ({ store }) =>
    combineStops([startDeletionRecovery(store), announceEndedSessions(store)]),
};
