export const BULK_POSTPONEMENT_MS = 100;
const USER_ACTIVITY_TIMEOUT_MS = 10_000;

/** Runs one task at a time. A bulk task starts only when no other task waits and no postponement lasts. */
export function createTaskQueue() {
  const normalTasks = [];
  const bulkTasks = [];
  let isRunning = false;
  let postponementTimer = null;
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

  return {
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
      clearTimeout(postponementTimer);
      postponementTimer = setTimeout(() => {
        postponementTimer = null;
        runTasks();
      }, BULK_POSTPONEMENT_MS);
    },
  };
}
