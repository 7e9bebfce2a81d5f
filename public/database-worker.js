// Metro cannot bundle SQLite's WebAssembly loader, so this worker and the copy in sqlite/ are static files.
import initSqlite from './sqlite/index.mjs';

let database;

const methods = {
  async open() {
    const sqlite = await initSqlite();
    const pool = await sqlite.installOpfsSAHPoolVfs({ name: 'kithmail' });
    database = new pool.OpfsSAHPoolDb('/kithmail.db');
    // This file system has no shared memory, so WAL needs the exclusive locking mode.
    database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA journal_mode = WAL');
  },
  execute(script) {
    database.exec(script);
  },
  run: (sql, bind) => database.exec({ sql, bind }).changes(),
  getAll: (sql, bind) => database.exec({ sql, bind, rowMode: 'object', returnValue: 'resultRows' }),
  close: () => database.close(),
};

self.onmessage = async ({ data: { method, parameters } }) => {
  try {
    self.postMessage({ result: await methods[method](...parameters) });
  } catch (error) {
    self.postMessage({ errorMessage: error.message });
  }
};
