import { act, render, waitFor } from '@testing-library/react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { selectAreRecordsLoaded } from '../../src/store/records';
import { createTestStore } from './createTestStore';

/**
 * Renders the whole app on the store of `createTestStore(options)`, and opens `route`
 * (`[name, params]`). To restart the app, unmount it and pass the same `services`.
 */
export async function renderApp({ route, ...options } = {}) {
  const { store, services } = await createTestStore(options);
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
