import Database from 'better-sqlite3';

/** @returns {import('../../src/database/createDatabase').DatabaseDriver} Real SQLite for code that runs in Node. */
export function openNodeDatabaseDriver(filename = ':memory:') {
  const database = new Database(filename);
  database.pragma('journal_mode = WAL');
  // better-sqlite3 binds every JavaScript number as REAL; the app's drivers bind an integer as INTEGER.
  const bindIntegers = (parameters) =>
    parameters.map((value) => (Number.isInteger(value) ? BigInt(value) : value));
  return {
    execute: async (script) => void database.exec(script),
    run: async (sql, parameters) => database.prepare(sql).run(bindIntegers(parameters)).changes,
    getAll: async (sql, parameters) => database.prepare(sql).all(bindIntegers(parameters)),
    close: async () => void database.close(),
  };
}
