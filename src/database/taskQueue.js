export const BULK_POSTPONEMENT_MS = 100;
export const MAX_POSTPONEMENT_MS = 1000;
const USER_ACTIVITY_TIMEOUT_MS = 10_000;

/** Runs one task at a time. A bulk task starts only when no other task waits and no postponement lasts. */
export function createTaskQueue() {
  const normalTasks = [];
  const bulkTasks = [];
  let isRunning = false;
  let postponementTimer = null;
  let postponementStartTime = 0;
  let lastPostponementTime = -Infinity;

  async function runTasks() {
    if (isRunning) return;
    isRunning = true;
    // The caller of `enqueueTask` continues first.
    await Promise.resolve();
    while (normalTasks.length > 0 || (bulkTasks.length > 0 && postponementTimer === null)) {
      const runTask = normalTasks.shift() ?? bulkTasks.shift();
      await runTask();
    }
    isRunning = false;
  }

  function resumeBulkTasks() {
    clearTimeout(postponementTimer);
    postponementTimer = null;
    runTasks();
  }

  return {
    resumeBulkTasks,

    /** `task` is an async function. Returns its result. */
    enqueueTask(task, { isBulk = false } = {}) {
      return new Promise((resolve, reject) => {
        (isBulk ? bulkTasks : normalTasks).push(() => task().then(resolve, reject));
        runTasks();
      });
    },

    /** Returns true when the UI has postponed bulk tasks recently, and is therefore likely to need the queue again. */
    isUserActive: () => performance.now() - lastPostponementTime < USER_ACTIVITY_TIMEOUT_MS,

    postponeBulkTasks() {
      lastPostponementTime = performance.now();
      if (postponementTimer === null) postponementStartTime = lastPostponementTime;
      if (lastPostponementTime + BULK_POSTPONEMENT_MS > postponementStartTime + MAX_POSTPONEMENT_MS) return;
      clearTimeout(postponementTimer);
      postponementTimer = setTimeout(resumeBulkTasks, BULK_POSTPONEMENT_MS);
    },
  };
}
