import { flushPromises } from './flushPromises';
import { startTestStore } from './startTestStore';

export function createInboxRow(fields) {
  return {
    id: '0b9f3c1e-6d0a-4f55-8a51-7d2f4a9c1e30',
    kind: 'keyboard',
    sourceLang: 'en',
    targetLang: 'es',
    sourceText: 'good morning',
    resultText: 'buenos días',
    createdAtMs: Date.now(),
    ...fields,
  };
}

/** Starts the store. `dispatch` and `activate` also wait for the bridge to become idle. */
export async function startExtensionsApp(options) {
  const { store, services } = await startTestStore(options);
  await flushPromises();
  return {
    services,
    keyboard: services.fakeKeyboard,
    select: selector => selector(store.getState()),
    readState: () => services.fakeKeyboard.readValue('state.json'),
    async dispatch(action) {
      const result = await store.dispatch(action);
      await flushPromises();
      return result;
    },
    async activate() {
      services.appState.setActive(true);
      await flushPromises();
    },
  };
}
