import { selectGlossaryEntries } from '../records/selectors';
import { selectIsPro } from '../session';
import {
  combineStops,
  runSelectorEffect,
  watchSelector,
} from '../watchSelector';
import { selectActiveSyncUid, selectPendingChangeCount } from './selectors';
import { syncRecords } from './syncRecords';

export const CHANGE_DELAY_MS = 2000;
export const POLL_INTERVAL_MS = 5 * 60_000;
export const FIRST_RETRY_DELAY_MS = 3000;

/** Runs one sync at a time: when asked, periodically, and with backoff after a failure. */
function createScheduler(store) {
  let timer;
  let isRunning = false;
  let isStopped = false;
  let isRerunRequested = false;
  let retriesRejected = false;
  let failureCount = 0;

  function getNextDelayMs() {
    if (failureCount > 0) {
      return Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
        POLL_INTERVAL_MS,
      );
    }
    const hasWork =
      isRerunRequested || selectPendingChangeCount(store.getState()) > 0;
    return hasWork ? CHANGE_DELAY_MS : POLL_INTERVAL_MS;
  }

  async function runSync() {
    const options = { retriesRejected };
    isRunning = true;
    isRerunRequested = false;
    retriesRejected = false;
    const hasSucceeded = await store.dispatch(syncRecords(options));
    isRunning = false;
    retriesRejected ||= options.retriesRejected && !hasSucceeded;
    failureCount = hasSucceeded ? 0 : failureCount + 1;
    scheduleSync(getNextDelayMs());
  }

  function scheduleSync(delayMs, options = {}) {
    retriesRejected ||= Boolean(options.retriesRejected);
    clearTimeout(timer);
    if (isRunning) {
      isRerunRequested = true;
    } else if (!isStopped) {
      timer = setTimeout(runSync, delayMs);
    }
  }

  function stop() {
    isStopped = true;
    clearTimeout(timer);
  }

  return { scheduleSync, stop };
}

function startScheduledSync({ store, services }) {
  const { scheduleSync, stop } = createScheduler(store);
  const syncEverything = () => scheduleSync(0, { retriesRejected: true });

  syncEverything();
  return combineStops([
    stop,
    services.appState.subscribe(() => scheduleSync(0)),
    watchSelector(store, state => state.sync.requestCount, syncEverything),
    watchSelector(store, selectIsPro, syncEverything),
    watchSelector(store, selectPendingChangeCount, (count, previousCount) => {
      if (count > previousCount) {
        scheduleSync(CHANGE_DELAY_MS);
      }
    }),
    // A deleted entry may free capacity for one that the free limit rejected.
    watchSelector(store, selectGlossaryEntries, (entries, previousEntries) => {
      if (entries.length < previousEntries.length) {
        scheduleSync(CHANGE_DELAY_MS, { retriesRejected: true });
      }
    }),
  ]);
}

/** Syncs in the background whenever an account is signed in and online. */
export function startSync({ store, services }) {
  return runSelectorEffect(store, selectActiveSyncUid, uid =>
    uid ? startScheduledSync({ store, services }) : undefined,
  );
}
