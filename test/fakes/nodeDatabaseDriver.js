import Database from 'better-sqlite3';

/** @returns {import('../../src/database/createDatabase').DatabaseDriver} Real SQLite for code that runs in Node. */
export function openNodeDatabaseDriver(filename = ':memory:') {
  const database = new Database(filename);
  database.pragma('journal_mode = WAL');
  return createNodeDatabaseDriver(database);
}

/** @param {Database} database An open better-sqlite3 connection. */
export function createNodeDatabaseDriver(database) {
  const statementsBySql = new Map();

  /** Keeps statements prepared, as the app's drivers do. */
  function getStatement(sql) {
    if (!statementsBySql.has(sql)) statementsBySql.set(sql, database.prepare(sql));
    return statementsBySql.get(sql);
  }

  // Every number is bound as REAL, as on iOS. Android and the browser bind an integer as INTEGER.
  return {
    execute: async (script) => void database.exec(script),
    run: async (sql, parameters) => getStatement(sql).run(parameters).changes,
    getAll: async (sql, parameters) => getStatement(sql).all(parameters),
    close: async () => void database.close(),
  };
}
