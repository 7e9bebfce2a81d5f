import { openDatabaseAsync } from 'expo-sqlite';

/** @returns {Promise<import('../../database/createDatabase').DatabaseDriver>} */
export async function openDatabaseDriver() {
  const database = await openDatabaseAsync('kithmail.db');
  await database.execAsync('PRAGMA journal_mode = WAL');
  return {
    execute: (script) => database.execAsync(script),
    run: async (sql, parameters) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters) => database.getAllAsync(sql, parameters),
    close: () => database.closeAsync(),
  };
}
