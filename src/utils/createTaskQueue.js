/** Returns `enqueue(task)`, which runs async tasks one at a time and returns each task's result. */
export function createTaskQueue() {
  let lastTask = Promise.resolve();
  return function enqueue(task) {
    const result = lastTask.then(task);
    lastTask = result.catch(() => {});
    return result;
  };
}
