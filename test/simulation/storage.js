import Database from 'better-sqlite3';

import { createNodeDatabaseDriver } from '../fakes/nodeDatabaseDriver';

const MAX_LOCK_DELAY_MS = 200;

export class DiskFullError extends Error {
  code = 'SQLITE_FULL';
}

/** The device's SQLite database, which outlives the app's processes. */
export function createStorage({ random, conditions }) {
  const sqlite = new Database(':memory:');
  sqlite.function('randomblob', random.drawBytes);

  const driver = createNodeDatabaseDriver(sqlite);
  const countChanges = () => sqlite.prepare('SELECT total_changes()').pluck().get();
  let changeCountAtBegin = 0;

  /** @param {() => Promise<void> | undefined} beforeStatement */
  function openDriver(beforeStatement) {
    async function executeScript(script) {
      const isBegin = script.startsWith('BEGIN');
      if (isBegin && conditions.hasFaults && random.drawBoolean(0.3))
        await random.waitUpTo(MAX_LOCK_DELAY_MS);
      await beforeStatement();
      if (isBegin) changeCountAtBegin = countChanges();
      // In WAL mode, SQLite writes the pages of a small transaction at its commit.
      if (script === 'COMMIT' && conditions.isDiskFull && countChanges() > changeCountAtBegin)
        throw new DiskFullError('database or disk is full');
      return driver.execute(script);
    }

    const guardMethod = (method) => async (sql, parameters) => {
      await beforeStatement();
      return method(sql, parameters);
    };
    return { execute: executeScript, run: guardMethod(driver.run), getAll: guardMethod(driver.getAll) };
  }

  return {
    openDriver,
    /** Reads without the app's connection. Columns keep their SQL names and types. */
    queryRows: (sql, ...parameters) => sqlite.prepare(sql).all(parameters),
    isInTransaction: () => sqlite.inTransaction,
    rollBackTransaction: () => sqlite.inTransaction && sqlite.exec('ROLLBACK'),
    closeDatabase: () => sqlite.close(),
  };
}
