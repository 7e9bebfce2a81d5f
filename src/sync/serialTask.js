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
