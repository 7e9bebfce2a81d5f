import { convertParameter, convertRow } from './rows';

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

export const BULK_POSTPONEMENT_MS = 100;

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
 * `write` must use only the connection that it receives: a nested call would wait for itself.
 * @param {DatabaseDriver} driver
 * @param {Record<string, string[]>} dependentTables By table, the tables to which a deletion can cascade.
 */
export function createDatabase(driver, dependentTables = {}) {
  const listeners = new Set();
  let queueTail = Promise.resolve();
  let bulkResumeTime = 0;

  function enqueueTask(task) {
    const result = queueTail.then(task);
    queueTail = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction(callback, { isBulk = false } = {}) {
    const connection = createConnection(driver, dependentTables);
    let result;
    await driver.execute('BEGIN IMMEDIATE');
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

  /** Bulk work awaits this before each transaction. It resolves when no task is queued and no postponement lasts. */
  async function waitUntilIdle() {
    const awaitedTail = queueTail;
    await awaitedTail;
    const delayMs = bulkResumeTime - performance.now();
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    if (delayMs > 0 || awaitedTail !== queueTail) await waitUntilIdle();
  }

  return {
    read: (callback) => enqueueTask(() => callback(createConnection(driver, dependentTables))),
    /** `options.isBulk` tells the listeners that this is one transaction of a long series. */
    write: (callback, options) => enqueueTask(() => runTransaction(callback, options)),
    close: () => enqueueTask(driver.close),
    waitUntilIdle,

    /** Reserves the database and the JavaScript thread for a UI change that has just started. */
    postponeBulkWork() {
      bulkResumeTime = performance.now() + BULK_POSTPONEMENT_MS;
    },

    /** Calls `listener(changedTables, {isBulk})` after each commit. Returns the unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
