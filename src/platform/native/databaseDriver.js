import { openDatabaseAsync } from 'expo-sqlite';

import { preparePrivateDirectory } from './directories';

// By default, closing also finalizes the statements that FTS5 owns, which crashes the process.
const OPEN_OPTIONS = { finalizeUnusedStatementsBeforeClosing: false };

/** @returns {Promise<import('../../database/createDatabase').DatabaseDriver>} */
export async function openDatabaseDriver() {
  const { uri } = await preparePrivateDirectory();
  const database = await openDatabaseAsync('kithmail.db', OPEN_OPTIONS, uri);
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    execute: (script) => database.execAsync(script),
    run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
