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
    run: (key, task = () => {}) => pool.runTask(key, task),
  };
}

test('stops the least recently used worker to make room', async () => {
  const { run, events } = createRecordingPool(2);
  await run('a');
  await run('b');
  await run('a');
  await run('c');
  expect(events).toEqual(['start a', 'start b', 'stop b', 'start c']);
});

test('waits for a busy worker instead of stopping it', async () => {
  const { run, events } = createRecordingPool(1);
  await Promise.all([
    run('a', async () => {
      await new Promise(setImmediate);
      events.push('finish a');
    }),
    run('b'),
  ]);
  expect(events).toEqual(['start a', 'finish a', 'stop a', 'start b']);
});

test('replaces a worker whose task has failed', async () => {
  const { run, events } = createRecordingPool(2);
  await expect(run('a', () => Promise.reject(new Error()))).rejects.toThrow();
  await run('a');
  expect(events).toEqual(['start a', 'stop a', 'start a']);
});
