import { createDatabase } from './createDatabase';
import { MIGRATIONS } from './migrations';

const CONNECTION_SETTINGS =
  'PRAGMA foreign_keys = ON; PRAGMA cache_size = -32000; PRAGMA temp_store = MEMORY';

export class NewerDatabaseError extends Error {
  code = 'newer_database';
}

/** Returns, by table, the tables whose foreign keys reference it directly or transitively. */
async function getDependentTables(connection) {
  const rows = await connection.getAll(
    `WITH RECURSIVE
       links (parent, child) AS (
         SELECT "table", name FROM sqlite_schema CROSS JOIN pragma_foreign_key_list(name) WHERE type = 'table'),
       paths AS (
         SELECT * FROM links UNION SELECT paths.parent, links.child FROM paths JOIN links ON links.parent = paths.child)
     SELECT parent, json_group_array(child) AS children_json FROM paths GROUP BY parent`,
  );
  return Object.fromEntries(rows.map(({ parent, children }) => [parent, children]));
}

/**
 * Opens the database and applies the missing migrations, each in its own transaction.
 * @param {import('./createDatabase').DatabaseDriver} driver
 */
export async function openDatabase(driver, migrations = MIGRATIONS) {
  await driver.execute(CONNECTION_SETTINGS);
  const database = createDatabase(driver);
  const [version] = await database.read((connection) => connection.getColumn('PRAGMA user_version'));
  if (version > migrations.length) {
    throw new NewerDatabaseError(`Schema version ${version} is newer than ${migrations.length}.`);
  }
  for (let index = version; index < migrations.length; index += 1) {
    await database.write((connection) =>
      connection.execute(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
  return createDatabase(driver, await database.read(getDependentTables));
}
