import { createStore } from '../../src/store/createStore';
import { selectAreRecordsLoaded } from '../../src/store/records';
import { startStore } from '../../src/store/startStore';
import { watchSelector } from '../../src/store/watchSelector';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from '../fakes/seedStorage';

const stopFunctions = new Set();

afterEach(() => {
  stopFunctions.forEach(stop => stop());
});

/** Starts the real store on fakes, without screens, until the test ends. Options are renderApp's. */
export async function startTestStore({
  storedSlices,
  services: givenServices,
  ...options
} = {}) {
  const services = givenServices ?? createFakeServices(options);
  await seedStorage(services.storage, storedSlices);
  const store = createStore(services);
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
