import Database from 'better-sqlite3';

export const FIXTURE_DIRECTORY = __dirname;

/** Returns the tables that store rows. The rows of a virtual table are in its shadow tables. */
export function listTables(sqlite) {
  return sqlite
    .prepare(
      `SELECT name FROM pragma_table_list
       WHERE schema = 'main' AND type IN ('table', 'shadow') AND name <> 'sqlite_schema' ORDER BY name`,
    )
    .pluck()
    .all();
}

function listColumns(sqlite, table) {
  return sqlite.prepare('SELECT name FROM pragma_table_info(?)').pluck().all(table);
}

/** Returns `{type, name, sql}` for each object that a migration creates. */
export function listDefinitions(sqlite) {
  return sqlite
    .prepare(
      `SELECT type, name, sql FROM sqlite_schema
       WHERE name NOT LIKE 'sqlite%' AND name NOT IN (SELECT name FROM pragma_table_list WHERE type = 'shadow')`,
    )
    .all();
}

function dumpRows(sqlite, table) {
  const literals = listColumns(sqlite, table).map((column) => `quote("${column}")`);
  const rows = sqlite
    .prepare(`SELECT ${literals.join(', ')} FROM ${table}`)
    .raw()
    .all();
  return [`DELETE FROM ${table}`, ...rows.map((row) => `INSERT INTO ${table} VALUES (${row.join(', ')})`)];
}

/** Returns the SQL text that recreates the database. Triggers come last, so that the insertions fire none. */
export function dumpDatabase(sqlite) {
  const definitions = listDefinitions(sqlite);
  const statements = [
    'PRAGMA foreign_keys = OFF',
    `PRAGMA user_version = ${sqlite.pragma('user_version', { simple: true })}`,
    ...definitions.filter(({ type }) => type !== 'trigger').map(({ sql }) => sql),
    ...listTables(sqlite).flatMap((table) => dumpRows(sqlite, table)),
    ...definitions.filter(({ type }) => type === 'trigger').map(({ sql }) => sql),
  ];
  return statements.map((statement) => `${statement};\n`).join('');
}

export function loadDump(sqlText) {
  // Writing shadow tables needs the unsafe mode, and only a new connection reads them again.
  const loader = new Database(':memory:').unsafeMode().exec(sqlText);
  return new Database(loader.serialize());
}
