import { openDatabase } from './openDatabase';
import { openNodeDatabaseDriver } from '../../test/fakes/nodeDatabaseDriver';

const CREATE_NOTES = "CREATE TABLE notes (text TEXT) STRICT; INSERT INTO notes VALUES ('kept')";

let driver;
let database;

beforeEach(async () => {
  driver = openNodeDatabaseDriver();
  database = await openDatabase(driver, [CREATE_NOTES]);
});

const listNotes = () => database.read((connection) => connection.getColumn('SELECT text FROM notes'));

test('a migration runs only once', async () => {
  await openDatabase(driver, [CREATE_NOTES, "INSERT INTO notes VALUES ('added')"]);

  expect(await listNotes()).toEqual(['kept', 'added']);
});

test('an interrupted migration leaves the old data intact', async () => {
  await Promise.allSettled([
    openDatabase(driver, [CREATE_NOTES, 'DELETE FROM notes; SELECT * FROM missing_table']),
  ]);

  expect(await listNotes()).toEqual(['kept']);
});

test('a database from a newer version is refused and kept', async () => {
  await expect(openDatabase(driver, [])).rejects.toMatchObject({ code: 'newer_database' });

  expect(await listNotes()).toEqual(['kept']);
});

test('a read never sees a transaction that is rolled back', async () => {
  const write = database.write(async (connection) => {
    await connection.run('DELETE FROM notes');
    throw new Error('The transaction failed.');
  });

  const [, read] = await Promise.allSettled([write, listNotes()]);

  expect(read.value).toEqual(['kept']);
});

test('a commit reports the tables that it changed', async () => {
  const reports = [];
  database.subscribe((tables) => reports.push([...tables]));

  await database.write((connection) =>
    connection.run("UPDATE notes SET text = 'new' WHERE text = 'missing'"),
  );
  await database.write((connection) => connection.run("UPDATE notes SET text = 'new'"));

  expect(reports).toEqual([['notes']]);
});

test('a deletion reports the tables to which it can cascade, and no others', async () => {
  const nestedDatabase = await openDatabase(openNodeDatabaseDriver(), [
    `CREATE TABLE shelves (id INTEGER PRIMARY KEY);
     CREATE TABLE books (id INTEGER PRIMARY KEY, shelf_id REFERENCES shelves ON DELETE CASCADE);
     CREATE TABLE pages (id INTEGER PRIMARY KEY, book_id REFERENCES books ON DELETE CASCADE);
     CREATE TABLE bookmarks (page_id REFERENCES pages ON DELETE SET NULL);
     INSERT INTO books (id) VALUES (1)`,
  ]);
  const reports = [];
  nestedDatabase.subscribe((tables) => reports.push(tables));

  await nestedDatabase.write((connection) => connection.run('DELETE FROM books'));

  expect(reports).toEqual([new Set(['books', 'pages', 'bookmarks'])]);
});
