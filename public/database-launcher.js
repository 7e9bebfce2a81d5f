// Runs before the app's bundle, so that the database opens while the bundle loads.
(() => {
  // Both APIs exist only in a secure context.
  if (!navigator.locks || !navigator.storage?.getDirectory) return;

  const lockPromise = new Promise((resolve) => {
    navigator.locks.request('kithmail-window', () => {
      resolve();
      // The lock lasts until this promise settles or the page unloads.
      return new Promise(() => {});
    });
  });

  function startWorker() {
    const worker = new Worker('/database-worker.js', { type: 'module' });
    lockPromise.then(() => worker.postMessage({ method: 'open', parameters: [] }));
    return new Promise((resolve, reject) => {
      worker.onmessage = ({ data: { errorMessage } }) =>
        errorMessage === undefined ? resolve(worker) : reject(new Error(errorMessage));
      worker.onerror = () => reject(new Error('The database worker failed to load.'));
    });
  }

  const unusedWorkers = [startWorker()];
  window.databaseLauncher = {
    /** Resolves when this window holds the lock that lets one window at a time open the database. */
    lockPromise,
    /** Resolves to a worker that has opened the database. Each call gets its own. */
    takeWorker: () => unusedWorkers.pop() ?? startWorker(),
  };
})();
