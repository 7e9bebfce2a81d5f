import { createCollection, deleteCollection, updateCollection } from './collectionEdits';
import { DAV_LOGIN, openAddressBook } from '../../../test/addressBook';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildTodo } from '../../../test/objectTexts';
import { listCollections } from '../../database/collections/collections';
import { saveObject } from '../../database/collections/objects';

const GARDEN = { key: 'garden', kind: 'task', name: 'Garden', color: '#2FBF8F' };

let context;
let serverList;
let builtInList;

const listTaskLists = () => context.database.read((connection) => listCollections(connection, 'task'));
const addTask = ({ id }) =>
  context.database.write((connection) =>
    saveObject(connection, { collectionId: id, kind: 'task', text: buildTodo(['SUMMARY:Weed']) }),
  );

beforeEach(async () => {
  context = await createTestRuntime();
  await openAddressBook(context.runtime, { ...DAV_LOGIN, types: ['caldav'] });
  [serverList, builtInList] = await listTaskLists();
});

test('a list created in a source is stored with its server id', async () => {
  await createCollection(context.runtime, { ...GARDEN, sourceId: serverList.sourceId });

  expect((await listTaskLists())[1]).toMatchObject({ name: 'Garden', color: '#2FBF8F', remoteId: 'garden' });
});

test('a task in a list created on the device is not queued for upload', async () => {
  await createCollection(context.runtime, { ...GARDEN, sourceId: null });

  await addTask((await listTaskLists()).at(-1));

  expect(await context.queryRows('SELECT is_upload_pending FROM collection_objects')).toEqual([
    { isUploadPending: false },
  ]);
});

test('a new name outlasts the next sync', async () => {
  await updateCollection(context.runtime, serverList, { name: 'Shopping', color: null });

  await context.runtime.collectionSync.syncAllSources();

  expect((await listTaskLists())[0]).toEqual({ ...serverList, name: 'Shopping' });
});

test('deleting a list deletes its unsent tasks too', async () => {
  await addTask(serverList);

  await deleteCollection(context.runtime, serverList);
  await context.runtime.collectionSync.syncAllSources();

  expect(await context.queryRows('SELECT title FROM tasks')).toEqual([]);
});

test('a list stays when the server refuses its deletion', async () => {
  context.server.failCalls('deleteCollection', 'operation_refused');

  await expect(deleteCollection(context.runtime, serverList)).rejects.toThrow();

  expect(await listTaskLists()).toContainEqual(serverList);
});

test('the built-in list cannot be deleted', async () => {
  await deleteCollection(context.runtime, builtInList);

  expect(await listTaskLists()).toContainEqual(builtInList);
});
