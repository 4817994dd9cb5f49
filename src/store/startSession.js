import { getProEndTime, getQuotaResetTime } from '@tolka/common';
import { shallowEqual } from 'react-redux';

import { callServer } from './callServer';
import { selectIsOnline } from './network';
import {
  mergeQuota,
  selectAccount,
  selectDayKey,
  selectPlanRenewsAtMs,
  selectUid,
  setAccount,
  setCapabilities,
  setCurrentTime,
  setPlan,
} from './session';
import {
  combineStops,
  runSelectorEffect,
  watchSelector,
} from './watchSelector';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/** Keeps `currentTimeMs` right for the two things that depend on it: the day and the plan. */
function startClock({ store, services: { clock, appState } }) {
  let timer;
  function updateTime() {
    const timeMs = clock.now();
    store.dispatch(setCurrentTime(timeMs));
    const proEndMs = getProEndTime(selectPlanRenewsAtMs(store.getState()));
    const nextChangeMs = Math.min(
      getQuotaResetTime(timeMs),
      proEndMs > timeMs ? proEndMs : Infinity,
    );
    clearTimeout(timer);
    timer = setTimeout(updateTime, nextChangeMs - timeMs);
  }

  updateTime();
  return combineStops([
    appState.subscribe(updateTime),
    watchSelector(store, selectPlanRenewsAtMs, updateTime),
    () => clearTimeout(timer),
  ]);
}

/** Signs in and loads the engines' capabilities, retrying with backoff until both succeed. */
function startConnecting(store) {
  let timer;
  let isStopped = false;
  async function attemptConnection(retryDelayMs) {
    try {
      store.dispatch(
        setCapabilities(await store.dispatch(callServer('getCapabilities'))),
      );
    } catch {
      if (!isStopped) {
        const nextDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
        timer = setTimeout(() => attemptConnection(nextDelayMs), retryDelayMs);
      }
    }
  }

  attemptConnection(FIRST_RETRY_DELAY_MS);
  return () => {
    isStopped = true;
    clearTimeout(timer);
  };
}

function watchUsage(store, sessionApi, uid) {
  return combineStops([
    sessionApi.watchPlan(uid, plan => store.dispatch(setPlan(plan))),
    runSelectorEffect(store, selectDayKey, day =>
      sessionApi.watchQuota(uid, day, quota =>
        store.dispatch(mergeQuota(quota)),
      ),
    ),
  ]);
}

export function startSession({ store, services }) {
  const sessionApi = services.api.session;
  let stopConnecting;
  function reconnect() {
    stopConnecting?.();
    stopConnecting = selectIsOnline(store.getState())
      ? startConnecting(store)
      : undefined;
  }

  function handleAccount(account) {
    const previousAccount = selectAccount(store.getState());
    if (!shallowEqual(account, previousAccount)) {
      store.dispatch(setAccount(account));
    }
    if (previousAccount && !account) {
      reconnect();
    }
  }

  const stop = combineStops([
    startClock({ store, services }),
    sessionApi.watchAccount(handleAccount),
    runSelectorEffect(store, selectUid, uid =>
      uid ? watchUsage(store, sessionApi, uid) : undefined,
    ),
    watchSelector(store, selectIsOnline, reconnect),
    () => stopConnecting?.(),
  ]);
  reconnect();
  return stop;
}
