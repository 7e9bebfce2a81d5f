import Database from 'better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';

import { MIGRATIONS } from './index';
import { createNodeDatabaseDriver } from '../../../test/fakes/nodeDatabaseDriver';
import {
  FIXTURE_DIRECTORY,
  listDefinitions,
  listTables,
  loadDump,
} from '../../../test/schema-fixtures/sqlDump';
import { listVisibleOutboxItems } from '../composing/outboxItems';
import { listAllDrafts } from '../composing/serverDrafts';
import { openDatabase } from '../openDatabase';
import { searchMessages } from '../search/messageSearch';

const FIXTURE_NAMES = readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.sql'));

const migrateDatabase = (sqlite) => openDatabase(createNodeDatabaseDriver(sqlite));

function readTables(sqlite) {
  return Object.fromEntries(
    listTables(sqlite).map((table) => [table, sqlite.prepare(`SELECT * FROM ${table}`).all()]),
  );
}

/** Ignores comments and white space. */
function readSchema(sqlite) {
  return Object.fromEntries(
    listDefinitions(sqlite).map(({ name, sql }) => [name, sql.replace(/(\s|--.*)+/g, ' ')]),
  );
}

test('the current version has a fixture, which `npm run generate:fixture:app` writes', () => {
  expect(FIXTURE_NAMES).toContain(`${MIGRATIONS.length}.sql`);
});

describe.each(FIXTURE_NAMES)('the database of %s', (name) => {
  const loadFixture = () => loadDump(readFileSync(`${FIXTURE_DIRECTORY}/${name}`, 'utf8'));
  let sqlite;
  let database;

  beforeAll(async () => {
    sqlite = loadFixture();
    database = await migrateDatabase(sqlite);
  });

  test('keeps every value', () => {
    expect(readTables(sqlite)).toMatchObject(readTables(loadFixture()));
  });

  test('gets the schema of a new installation', async () => {
    const newSqlite = new Database(':memory:');
    await migrateDatabase(newSqlite);

    expect(readSchema(sqlite)).toEqual(readSchema(newSqlite));
  });

  test("passes SQLite's integrity checks", () => {
    expect(sqlite.pragma('integrity_check', { simple: true })).toBe('ok');
    expect(sqlite.pragma('foreign_key_check')).toEqual([]);
  });

  test('lists its unsent text', async () => {
    expect(await database.read(listAllDrafts)).toMatchObject([{ snippet: 'Kept' }]);
    expect(await database.read(listVisibleOutboxItems)).toMatchObject([{ snippet: 'Unsent' }]);
  });

  test('finds its mail in the stored search index', async () => {
    expect(
      await database.read((connection) => searchMessages(connection, { text: 'привет' }, 10)),
    ).toHaveLength(1);
  });
});
