/** A value whose `set` calls every subscriber with the new value. */
export function createObservable(initialValue) {
  let value = initialValue;
  const listeners = new Set();
  return {
    get: () => value,
    set(nextValue) {
      value = nextValue;
      [...listeners].forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Like `subscribe`, and also calls `listener` with the current value. */
    watch(listener) {
      listener(value);
      return this.subscribe(listener);
    },
  };
}
