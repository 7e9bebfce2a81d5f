// Metro cannot bundle SQLite's WebAssembly loader, so this worker and the copy in sqlite/ are static files.

const POOL_DIRECTORY = '.kithmail';
const RELEASE_TIMEOUT_MS = 30_000;
const RELEASE_POLL_INTERVAL_MS = 20;

// The first access to storage needs the main thread. After a static import, the app's bundle would be occupying it.
const sqlitePromise = import('./sqlite/sqlite-wasm/jswasm/sqlite3.mjs').then(({ default: initSqlite }) =>
  initSqlite(),
);
let database;
const statementsBySql = new Map();

async function waitUntilFileIsReleased(handle, deadline) {
  try {
    (await handle.createSyncAccessHandle()).close();
  } catch (error) {
    if (Date.now() > deadline) throw error;
    await new Promise((resolve) => setTimeout(resolve, RELEASE_POLL_INTERVAL_MS));
    await waitUntilFileIsReleased(handle, deadline);
  }
}

/** The worker of an unloaded page can outlive it, and SQLite deletes its whole pool when one file is in use. */
async function waitUntilFilesAreReleased(directory, deadline) {
  for await (const handle of directory.values()) {
    if (handle.kind === 'file') await waitUntilFileIsReleased(handle, deadline);
    else await waitUntilFilesAreReleased(handle, deadline);
  }
}

/** Values are always bound, so the app has a limited number of distinct statements to keep prepared. */
function runStatement(sql, parameters) {
  if (!statementsBySql.has(sql)) statementsBySql.set(sql, database.prepare(sql));
  const statement = statementsBySql.get(sql);
  try {
    if (parameters.length > 0) statement.bind(parameters);
    const rows = [];
    while (statement.step()) rows.push(statement.get([]));
    const columnNames = rows.length > 0 ? statement.getColumnNames() : [];
    return rows.map((values) => Object.fromEntries(columnNames.map((name, index) => [name, values[index]])));
  } finally {
    statement.reset(true);
  }
}

const methods = {
  async open() {
    const root = await navigator.storage.getDirectory();
    const directory = await root.getDirectoryHandle(POOL_DIRECTORY, { create: true });
    await waitUntilFilesAreReleased(directory, Date.now() + RELEASE_TIMEOUT_MS);
    const sqlite = await sqlitePromise;
    const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'kithmail', directory: POOL_DIRECTORY });
    database = new pool.OpfsSAHPoolDb('/kithmail.db');
    // This file system has no shared memory, so WAL needs the exclusive locking mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  },
  execute(script) {
    database.exec(script);
  },
  run(sql, parameters) {
    runStatement(sql, parameters);
    return database.changes();
  },
  getAll: runStatement,
  close: () => database.close(),
};

self.onmessage = async ({ data: { method, parameters } }) => {
  try {
    self.postMessage({ result: await methods[method](...parameters) });
  } catch (error) {
    self.postMessage({ errorMessage: error.message });
  }
};
