import { selectAreRecordsLoaded } from '../../src/store/records';
import { startStore } from '../../src/store/startStore';
import { watchSelector } from '../../src/store/watchSelector';
import { createTestStore } from './createTestStore';

const stopFunctions = new Set();

afterEach(() => {
  stopFunctions.forEach(stop => stop());
});

/** Runs the store of `createTestStore(options)`, without screens, until the test ends. */
export async function startTestStore(options) {
  const { store, services } = await createTestStore(options);
  const recordsLoaded = new Promise(resolve =>
    watchSelector(store, selectAreRecordsLoaded, resolve),
  );
  const stopStore = await startStore({ store, services });
  function stop() {
    stopFunctions.delete(stop);
    stopStore();
  }
  stopFunctions.add(stop);
  await recordsLoaded;
  return { store, services, stop };
}
