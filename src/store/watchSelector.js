/**
 * Calls `onChange(value, previousValue)` whenever `selector`'s value changes, and returns a
 * function that stops watching.
 */
export function watchSelector(store, selector, onChange) {
  let value = selector(store.getState());
  return store.subscribe(() => {
    const previousValue = value;
    value = selector(store.getState());
    if (value !== previousValue) {
      onChange(value, previousValue);
    }
  });
}

/**
 * Runs `effect(value)` now and whenever `selector`'s value changes. As with React's useEffect,
 * `effect` may return a cleanup function. Returns a function that stops watching and cleans up.
 */
export function runSelectorEffect(store, selector, effect) {
  let cleanUp = effect(selector(store.getState()));
  const stopWatching = watchSelector(store, selector, value => {
    cleanUp?.();
    cleanUp = effect(value);
  });
  return () => {
    stopWatching();
    cleanUp?.();
  };
}

/** Returns one function that calls each of `stopFunctions`. */
export function combineStops(stopFunctions) {
  return () => stopFunctions.forEach(stop => stop?.());
}
