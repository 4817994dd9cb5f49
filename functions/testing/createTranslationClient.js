import { createTranslationFunctions } from '../src/translation/createTranslationFunctions.js';
import { readCounts } from './accountState.js';
import { callAs, createCaller } from './callers.js';
import { createTestDependencies } from './createTestDependencies.js';

/** Returns a translator that answers at once with `es: TEXT`, and records its `requests`. */
export function createInstantTranslator() {
  const requests = [];
  return {
    requests,
    async translate(request) {
      requests.push(request);
      return request.texts.map(text => `${request.targetLang}: ${text}`);
    },
  };
}

/** Returns one caller's view of the translation functions, by default from English to Spanish. */
export function createTranslationClient(options = {}) {
  const {
    caller = createCaller(),
    translator = createInstantTranslator(),
    ...overrides
  } = options;
  const dependencies = createTestDependencies({
    engines: { translator },
    ...overrides,
  });
  const functions = createTranslationFunctions(dependencies);
  const call = (name, data) => callAs(caller, functions[name], data);
  return {
    dependencies,
    translator,
    uid: caller.uid,
    call,
    translate: (text, data) =>
      call('translate', {
        text,
        sourceLang: 'en',
        targetLang: 'es',
        kind: 'text',
        canStoreText: true,
        ...data,
      }),
    readTranslationsUsed: async () =>
      (await readCounts(dependencies, caller.uid)).translationsUsed,
  };
}
