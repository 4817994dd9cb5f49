import { combineReducers, configureStore } from '@reduxjs/toolkit';

import { FEATURES } from './features';
import { restoreState } from './persistence';

const combinedReducer = combineReducers(
  Object.assign({}, ...FEATURES.map(feature => feature.reducers)),
);

function reduceRootState(state, action) {
  if (!restoreState.match(action)) {
    return combinedReducer(state, action);
  }
  const restoredSlices = Object.entries(action.payload).map(
    ([name, storedFields]) => [name, { ...state[name], ...storedFields }],
  );
  return { ...state, ...Object.fromEntries(restoredSlices) };
}

/** Creates the store. Thunks receive `services` as their third argument. */
export function createStore(services) {
  return configureStore({
    reducer: reduceRootState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every History row on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
