import { openDatabaseAsync } from 'expo-sqlite';

import { preparePrivateDirectory } from './directories';

// By default, closing also finalizes the statements that FTS5 owns, which crashes the process.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

/** @returns {Promise<import('../../database/createDatabase').DatabaseDriver>} */
export async function openDatabaseDriver() {
  const { uri } = await preparePrivateDirectory();
  const database = await openDatabaseAsync('kithmail.db', OPEN_OPTIONS, uri);
  await database.execAsync('PRAGMA journal_mode = WAL');
  const statementsBySql = new Map();

  /** Values are always bound, so the app has a limited number of distinct statements to keep prepared. */
  async function runStatement(sql, parameters) {
    if (!statementsBySql.has(sql)) statementsBySql.set(sql, await database.prepareAsync(sql));
    const result = await statementsBySql.get(sql).executeAsync(parameters);
    // A statement that has unread rows would prevent the commit.
    return { changes: result.changes, rows: await result.getAllAsync() };
  }

  async function closeDatabase() {
    // Finalizing a statement repeats the error of its last run.
    await Promise.allSettled([...statementsBySql.values()].map((statement) => statement.finalizeAsync()));
    await database.closeAsync();
  }

  return {
    execute: (script) => database.execAsync(script),
    run: async (sql, parameters) => (await runStatement(sql, parameters)).changes,
    getAll: async (sql, parameters) => (await runStatement(sql, parameters)).rows,
    close: closeDatabase,
  };
}
