import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createStore } from '../../src/store/createStore';
import { selectAreRecordsLoaded } from '../../src/store/records';
import { createFakeServices } from '../fakes/createFakeServices';
import { seedStorage } from '../fakes/seedStorage';

/**
 * Renders the whole app on fakes. `options` go to createFakeServices, `storedSlices` to
 * seedStorage, and `route` (`[name, params]`) is opened first. To restart the app, unmount it and
 * pass the same `services`.
 */
export async function renderApp({
  route,
  storedSlices,
  services: givenServices,
  ...options
} = {}) {
  const services = givenServices ?? createFakeServices(options);
  await seedStorage(services.storage, storedSlices);
  const store = createStore(services);
  const { unmount } = render(<App services={services} store={store} />);
  await waitFor(() => {
    expect(
      navigationRef.isReady() && selectAreRecordsLoaded(store.getState()),
    ).toBe(true);
  });

  const navigate = (...args) =>
    act(async () => navigationRef.navigate(...args));
  if (route) {
    await navigate(...route);
  }
  return {
    services,
    store,
    navigate,
    unmount: () => act(async () => unmount()),
    dispatch: action => act(async () => store.dispatch(action)),
    getRouteName: () => navigationRef.getCurrentRoute().name,
  };
}
