import { expect, test } from 'vitest';

import { createWorkerPool } from './createWorkerPool.js';

function createRecordingPool(maxSize) {
  const events = [];
  const pool = createWorkerPool({
    maxSize,
    async startWorker(key) {
      events.push(`start ${key}`);
      return { stop: () => events.push(`stop ${key}`) };
    },
  });
  return {
    events,
    runTask: (key, task = () => {}) => pool.runTask(key, task),
  };
}

test('evicts the least recently used worker when the pool is full', async () => {
  const { runTask, events } = createRecordingPool(2);
  await runTask('a');
  await runTask('b');
  await runTask('a');
  await runTask('c');
  expect(events).toEqual(['start a', 'start b', 'stop b', 'start c']);
});

test('waits for a busy worker instead of stopping it', async () => {
  const { runTask, events } = createRecordingPool(1);
  await Promise.all([
    runTask('a', async () => {
      await new Promise(setImmediate);
      events.push('finish a');
    }),
    runTask('b'),
  ]);
  expect(events).toEqual(['start a', 'finish a', 'stop a', 'start b']);
});

test('replaces a worker whose task has failed', async () => {
  const { runTask, events } = createRecordingPool(2);
  await expect(
    runTask('a', () => Promise.reject(new Error())),
  ).rejects.toThrow();
  await runTask('a');
  expect(events).toEqual(['start a', 'stop a', 'start a']);
});
