import { openNodeDatabaseDriver } from './fakes/nodeDatabaseDriver';
import { openDatabase } from '../src/database/openDatabase';

/** Returns an empty database, and `recordStatements(callback)`, which runs `callback` in a transaction. */
export async function createStatementRecorder() {
  const driver = openNodeDatabaseDriver();
  let statements = [];
  const addRecording = (runStatement) => async (sql, parameters) => {
    const planRows = await driver.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
    statements.push({ sql, planSteps: planRows.map(({ detail }) => detail) });
    return runStatement(sql, parameters);
  };
  const database = await openDatabase({
    ...driver,
    run: addRecording(driver.run),
    getAll: addRecording(driver.getAll),
  });

  /** @returns {Promise<{sql: string, planSteps: string[]}[]>} */
  async function recordStatements(callback) {
    statements = [];
    await database.write(callback);
    return [...statements];
  }

  return { database, recordStatements };
}
