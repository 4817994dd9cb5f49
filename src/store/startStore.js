import { v4 as createUuid } from 'uuid';

import { findDeviceLanguage } from '../i18n/findDeviceLanguage';
import { FEATURES } from './features';
import { loadPersistedSlices, startPersistence } from './persistence';
import { setNativeLang } from './preferences';
import { selectInstallationId, setInstallationId } from './session';
import { combineStops } from './watchSelector';

/**
 * Restores the persisted slices and starts every feature, without waiting for the network.
 * Resolves to a function that stops them.
 */
export async function startStore({ store, services }) {
  const { restoredNames, writableSlices } = await loadPersistedSlices({
    store,
    storage: services.storage,
    slices: FEATURES.flatMap(feature => feature.persistedSlices ?? []),
  });
  const stopPersistence = startPersistence({
    store,
    services,
    slices: writableSlices,
  });

  if (selectInstallationId(store.getState()) === null) {
    store.dispatch(setInstallationId(createUuid()));
  }
  if (!restoredNames.includes('preferences')) {
    store.dispatch(
      setNativeLang(findDeviceLanguage(services.device.getLocales())),
    );
  }

  const stopFunctions = FEATURES.map(feature =>
    feature.start?.({ store, services }),
  );
  return combineStops([...stopFunctions, stopPersistence]);
}
