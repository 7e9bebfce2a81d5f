/**
 * Returns a function that requests a run of `task`. Runs never overlap, and all requests that arrive during
 * a run share the next one. The returned promise settles with a run that started after the request.
 */
export function createSerialTask(task) {
  let lastRun = Promise.resolve();
  let waitingRun = null;

  return function requestRun() {
    waitingRun ??= Promise.allSettled([lastRun]).then(() => {
      waitingRun = null;
      return task();
    });
    lastRun = waitingRun;
    return waitingRun;
  };
}

/** Like `createSerialTask`, with independent runs of `task(key)` for each key. */
export function createSerialTasksByKey(task) {
  const tasksByKey = new Map();
  return function requestRun(key) {
    if (!tasksByKey.has(key))
      tasksByKey.set(
        key,
        createSerialTask(() => task(key)),
      );
    return tasksByKey.get(key)();
  };
}
