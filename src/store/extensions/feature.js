import { createTaskQueue } from '../../utils/createTaskQueue';
import { selectNativeLang } from '../preferences';
import { selectAreRecordsLoaded } from '../records';
import {
  combineStops,
  runSelectorEffect,
  watchSelector,
} from '../watchSelector';
import { applyDefaultLayouts } from './defaultLayouts';
import { extensionsSlice, selectClearCount } from './extensions';
import { importInbox } from './importInbox';
import { clearExtensionData, refreshKeyboard } from './keyboardActions';
import { selectSharedState } from './selectSharedState';

/** Runs `task` now and whenever the app becomes active, which is also when a failure is retried. */
function runOnActivation(appState, task) {
  const enqueue = createTaskQueue();
  function scheduleRun() {
    enqueue(task).catch(() => {});
  }
  scheduleRun();
  return {
    scheduleRun,
    stop: appState.subscribe(isActive => isActive && scheduleRun()),
  };
}

/** Changes that arrive during a write are published together by the next one. */
function startPublishingState({ store, services }) {
  const { appState, configuration, keyboardBridge } = services;
  let publishedState;
  const publisher = runOnActivation(appState, async () => {
    const state = selectSharedState(store.getState());
    if (state !== publishedState) {
      const { endpoints } = configuration;
      await keyboardBridge.publishState(
        state.userId && { ...state, endpoints },
      );
      publishedState = state;
    }
  });
  return combineStops([
    publisher.stop,
    watchSelector(store, selectSharedState, publisher.scheduleRun),
  ]);
}

function startPublishingCredentials({ appState, credentials, keyboardBridge }) {
  let latestCredentials;
  let publishedCredentials;
  const publisher = runOnActivation(appState, async () => {
    const currentCredentials = latestCredentials;
    if (currentCredentials !== publishedCredentials) {
      await keyboardBridge.publishCredentials(currentCredentials);
      publishedCredentials = currentCredentials;
    }
  });
  return combineStops([
    publisher.stop,
    credentials.subscribe(value => {
      latestCredentials = value;
      publisher.scheduleRun();
    }),
  ]);
}

function startExtensions({ store, services }) {
  const { appState } = services;
  const { dispatch } = store;
  dispatch(applyDefaultLayouts(selectNativeLang(store.getState())));
  return combineStops([
    runOnActivation(appState, () => dispatch(refreshKeyboard())).stop,
    startPublishingCredentials(services),
    // Until the records are loaded, the glossary would be published as empty.
    runSelectorEffect(store, selectAreRecordsLoaded, areLoaded =>
      areLoaded
        ? combineStops([
            startPublishingState({ store, services }),
            runOnActivation(appState, () => dispatch(importInbox())).stop,
          ])
        : undefined,
    ),
    watchSelector(store, selectNativeLang, (nativeLang, previousNativeLang) =>
      dispatch(applyDefaultLayouts(nativeLang, previousNativeLang)),
    ),
    watchSelector(store, selectClearCount, () =>
      dispatch(clearExtensionData()),
    ),
  ]);
}

export const extensionsFeature = {
  reducers: { extensions: extensionsSlice.reducer },
  start: startExtensions,
};
