import { createStore } from '../../src/store/createStore';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from '../fakes/seedStorage';

/**
 * Returns `{store, services}`, with the store not yet started. `options` go to createFakeServices
 * and `storedSlices` to seedStorage. Passing the `services` of an earlier store simulates a restart.
 */
export async function createTestStore({
  storedSlices,
  services: existingServices,
  ...options
} = {}) {
  const services = existingServices ?? createFakeServices(options);
  await seedStorage(services.storage, storedSlices);
  return { store: createStore(services), services };
}
