import { createFakeKeyboardServices } from '../../fakes/extensionServices';

/** The part of Map's interface that the fake keyboard uses, kept in localStorage under `key`. */
function createPersistentMap(key) {
  const map = new Map(JSON.parse(localStorage.getItem(key)));
  const save = () => localStorage.setItem(key, JSON.stringify([...map]));
  return {
    get: name => map.get(name),
    keys: () => map.keys(),
    set(name, value) {
      map.set(name, value);
      save();
    },
    delete(name) {
      map.delete(name);
      save();
    },
  };
}

/** As on a phone, the keyboard's status and documents outlast a restart of the app. */
export function createPreviewExtensionServices(options) {
  return createFakeKeyboardServices({
    ...options,
    documents: createPersistentMap('extensions/documents'),
    systemSettings: createPersistentMap('extensions/systemSettings'),
  });
}
