import { expect, test, vi } from 'vitest';

import { createSentenceCache } from './createSentenceCache.js';

const TO_SPANISH = { route: 'en-es', canStoreText: true };

function createEngine() {
  return vi.fn(async sentences => sentences.map(text => text.toUpperCase()));
}

test('translates only the sentence that an edit changed', async () => {
  const [cache, engine] = [createSentenceCache(), createEngine()];
  await cache.translate(TO_SPANISH, ['a', 'b', 'c'], engine);
  const outputs = await cache.translate(TO_SPANISH, ['a', 'x', 'c'], engine);
  expect(outputs).toEqual(['A', 'X', 'C']);
  expect(engine).toHaveBeenLastCalledWith(['x']);
});

test('keeps routes apart', async () => {
  const [cache, engine] = [createSentenceCache(), createEngine()];
  await cache.translate(TO_SPANISH, ['a'], engine);
  await cache.translate({ ...TO_SPANISH, route: 'en-ja' }, ['a'], engine);
  expect(engine).toHaveBeenLastCalledWith(['a']);
});

test('keeps no sentence without canStoreText', async () => {
  const [cache, engine] = [createSentenceCache(), createEngine()];
  await cache.translate({ ...TO_SPANISH, canStoreText: false }, ['a'], engine);
  await cache.translate(TO_SPANISH, ['a'], engine);
  expect(engine).toHaveBeenLastCalledWith(['a']);
});
