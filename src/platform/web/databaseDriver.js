/**
 * Connects to the worker in which public/database-launcher.js opens SQLite.
 * @returns {Promise<import('../../database/createDatabase').DatabaseDriver>}
 */
export async function openDatabaseDriver() {
  const worker = await window.databaseLauncher.takeWorker();
  // The worker answers in the order of the requests.
  const pendingCalls = [];

  worker.onmessage = ({ data: { result, errorMessage } }) => {
    const { resolve, reject } = pendingCalls.shift();
    if (errorMessage === undefined) resolve(result);
    else reject(new Error(errorMessage));
  };

  function callWorker(method, ...parameters) {
    return new Promise((resolve, reject) => {
      pendingCalls.push({ resolve, reject });
      worker.postMessage({ method, parameters });
    });
  }

  // Without this permission the browser may evict the database when disk space is low.
  navigator.storage.persist();
  return {
    execute: (script) => callWorker('execute', script),
    run: (sql, parameters) => callWorker('run', sql, parameters),
    getAll: (sql, parameters) => callWorker('getAll', sql, parameters),
    close: () => callWorker('close').finally(() => worker.terminate()),
  };
}
