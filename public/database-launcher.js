// Runs before the app's bundle, so that SQLite's WebAssembly loads while the bundle does.
(() => {
  function startWorker() {
    const worker = new Worker('/database-worker.js', { type: 'module' });
    return new Promise((resolve, reject) => {
      worker.onmessage = () => resolve(worker);
      worker.onerror = () => reject(new Error('The database worker failed to load.'));
    });
  }

  const unusedWorkers = [startWorker()];
  /** Resolves to a worker that has loaded SQLite. Each call gets its own. */
  window.takeDatabaseWorker = () => unusedWorkers.pop() ?? startWorker();
})();
