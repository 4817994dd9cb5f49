/** Lets every pending promise callback run. */
export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}
