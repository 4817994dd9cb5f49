import { createTaskQueue } from '../../utils/createTaskQueue';

const queuesByStorage = new WeakMap();

/** Runs `task` after every task queued earlier for `storage`, so that writes cannot reorder. */
export function enqueueStorageTask(storage, task) {
  if (!queuesByStorage.has(storage)) {
    queuesByStorage.set(storage, createTaskQueue());
  }
  const enqueue = queuesByStorage.get(storage);
  return enqueue(task);
}
