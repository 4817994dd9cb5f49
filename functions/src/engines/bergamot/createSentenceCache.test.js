import { expect, test, vi } from 'vitest';

import { createSentenceCache } from './createSentenceCache.js';

function createEngine() {
  return vi.fn(async sentences => sentences.map(text => text.toUpperCase()));
}

test('translates only the sentence that an edit changed', async () => {
  const [cache, engine] = [createSentenceCache(), createEngine()];
  await cache.translate('en-es', ['a', 'b', 'c'], engine);
  const outputs = await cache.translate('en-es', ['a', 'x', 'c'], engine);
  expect(outputs).toEqual(['A', 'X', 'C']);
  expect(engine).toHaveBeenLastCalledWith(['x']);
});

test('keeps routes apart', async () => {
  const [cache, engine] = [createSentenceCache(), createEngine()];
  await cache.translate('en-es', ['a'], engine);
  await cache.translate('en-ja', ['a'], engine);
  expect(engine).toHaveBeenLastCalledWith(['a']);
});
