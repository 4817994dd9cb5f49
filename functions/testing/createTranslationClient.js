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

/** Calls `operation(index)` `count` times at once, and returns the settled results. */
export function runConcurrently(count, operation) {
  return Promise.allSettled(
    Array.from({ length: count }, (value, index) => operation(index)),
  );
}

/** Returns the number of settled `results` for `fulfilled` and for each error reason. */
export function countOutcomes(results) {
  const counts = {};
  for (const { status, reason: error } of results) {
    const outcome = error
      ? (error.details?.reason ?? error.reason ?? error.message)
      : status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
