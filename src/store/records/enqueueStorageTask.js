const lastTasks = new WeakMap();

/** Runs `task` after every task queued earlier for `storage`, so that writes cannot reorder. */
export function enqueueStorageTask(storage, task) {
  const result = (lastTasks.get(storage) ?? Promise.resolve()).then(task);
  lastTasks.set(storage, Promise.allSettled([result]));
  return result;
}
