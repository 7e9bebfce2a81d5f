import { convertParameter, convertRow } from './rows';
import { createTaskQueue } from './taskQueue';

/**
 * @typedef {object} DatabaseDriver One SQLite connection. Parameters are positional.
 * @property {(script: string) => Promise<void>} execute
 * @property {(sql: string, parameters: unknown[]) => Promise<number>} run Returns the changed row count.
 * @property {(sql: string, parameters: unknown[]) => Promise<object[]>} getAll
 * @property {() => Promise<void>} close
 */

/**
 * @typedef {object} Connection The first argument of every repository function.
 * @property {(sql: string, parameters?: unknown[]) => Promise<number>} run
 * @property {(sql: string, parameters?: unknown[]) => Promise<object[]>} getAll
 * @property {(sql: string, parameters?: unknown[]) => Promise<object | null>} getFirst
 * @property {(sql: string, parameters?: unknown[]) => Promise<unknown[]>} getColumn
 */

// Rare checkpoints make a sync faster, but each of them then delays the UI's queries by about 100 ms.
const CHECKPOINT_PAGE_COUNT = 4000;
const INTERACTIVE_CHECKPOINT_PAGE_COUNT = 500;

const WRITE_PATTERN = /\b(INSERT|UPDATE|DELETE)\s+(?:OR\s+\w+\s+)?(?:INTO\s+|FROM\s+)?(\w+)/;
const READ_PATTERN = /\b(?:FROM|JOIN)\s+(\w+)/g;

/** Returns a Connection that records which tables its statements read and change. */
function createConnection(driver, dependentTables) {
  const readTables = new Set();
  const changedTables = new Set();

  function recordStatement(sql, rowCount) {
    for (const [, table] of sql.matchAll(READ_PATTERN)) readTables.add(table);
    const [, verb, table] = WRITE_PATTERN.exec(sql) ?? [];
    if (!verb || rowCount === 0) return;
    changedTables.add(table);
    if (verb === 'DELETE') dependentTables[table]?.forEach((dependent) => changedTables.add(dependent));
  }

  async function run(sql, parameters = []) {
    const rowCount = await driver.run(sql, parameters.map(convertParameter));
    recordStatement(sql, rowCount);
    return rowCount;
  }

  async function getAll(sql, parameters = []) {
    const rows = await driver.getAll(sql, parameters.map(convertParameter));
    recordStatement(sql, rows.length);
    return rows.map(convertRow);
  }

  return {
    readTables,
    changedTables,
    execute: driver.execute,
    run,
    getAll,
    getFirst: async (sql, parameters) => (await getAll(sql, parameters))[0] ?? null,
    getColumn: async (sql, parameters) => (await getAll(sql, parameters)).map((row) => Object.values(row)[0]),
  };
}

/**
 * Serializes all access to `driver`, so that no reader sees part of a transaction. A callback of `read` or
 * `write` must use only the connection that it receives: a nested call would wait for itself. Their option
 * `isBulk` marks one step of a long series, which has a low priority and updates the UI less often.
 * @param {DatabaseDriver} driver
 * @param {Record<string, string[]>} dependentTables By table, the tables to which a deletion can cascade.
 */
export function createDatabase(driver, dependentTables = {}) {
  const listeners = new Set();
  const { enqueueTask, isUserActive, postponeBulkTasks, resumeBulkTasks } = createTaskQueue();

  async function runTransaction(callback, { isBulk = false } = {}) {
    const connection = createConnection(driver, dependentTables);
    let result;
    const pageCount = isUserActive() ? INTERACTIVE_CHECKPOINT_PAGE_COUNT : CHECKPOINT_PAGE_COUNT;
    await driver.execute(`BEGIN IMMEDIATE; PRAGMA wal_autocheckpoint = ${pageCount}`);
    try {
      result = await callback(connection);
      await driver.execute('COMMIT');
    } catch (error) {
      // After some errors, such as a full disk, SQLite has rolled back already and ROLLBACK fails.
      await Promise.allSettled([driver.execute('ROLLBACK')]);
      throw error;
    }
    if (connection.changedTables.size > 0)
      listeners.forEach((listener) => listener(connection.changedTables, { isBulk }));
    return result;
  }

  return {
    read: (callback, options) =>
      enqueueTask(async () => callback(createConnection(driver, dependentTables)), options),
    write: (callback, options) => enqueueTask(() => runTransaction(callback, options), options),
    close: () => enqueueTask(driver.close),

    /** Reserves the database and the JavaScript thread for a UI change that has just started. */
    postponeBulkTasks,
    resumeBulkTasks,
    isUserActive,
    /** Resolves when a bulk task could start. */
    waitUntilIdle: () => enqueueTask(async () => {}, { isBulk: true }),

    /** Runs the async `action` after every earlier one, so that actions of several transactions never interleave. */
    enqueueUserAction: createTaskQueue().enqueueTask,

    /** Calls `listener(changedTables, {isBulk})` after each commit. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
