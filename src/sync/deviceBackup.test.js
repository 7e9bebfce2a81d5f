import { SAVE_DELAY_MS, SNAPSHOT_PATH, startDeviceBackup } from './deviceBackup';
import { createTestRuntime } from '../../test/createTestRuntime';
import { buildNamedVCard, buildTodo } from '../../test/objectTexts';
import {
  deleteCollectionRow,
  insertLocalCollection,
  setCollectionProperties,
} from '../database/collections/collections';
import { deleteObject, saveObject } from '../database/collections/objects';
import { saveDavSource, storeRemoteCollections } from '../database/collections/sources';
import { listFolders, updateFolders } from '../database/dialogue-folders/folders';
import { listTasks } from '../database/tasks';

const FOLDER = { name: 'Studio', rules: [{ type: 'domain', value: 'studio.example' }] };
const EVENT_TEXT = buildTodo(['DTSTART:20270114T090000Z']).replaceAll('VTODO', 'VEVENT');
const EVENT = { kind: 'event', collectionId: 1, text: EVENT_TEXT };
const TASK = { kind: 'task', collectionId: 2, text: buildTodo(['SUMMARY:Buy rope']) };
const CONTACT = { kind: 'contact', collectionId: 3, text: buildNamedVCard('Zoë Brandt') };
const LIST = { kind: 'task', name: 'Garden', color: '#2FBF8F' };

let context;

beforeEach(async () => {
  context = await createTestRuntime();
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

const storeObject = (object, { database } = context) =>
  database.write((connection) => saveObject(connection, object));
const readSnapshot = async ({ services } = context) =>
  JSON.parse(await services.files.readText(SNAPSHOT_PATH));
const readSavedTexts = async (device) =>
  (await readSnapshot(device)).collections.flatMap(({ texts }) => texts);

async function createRestoredDevice(snapshotText) {
  await context.runtime.updateBackup();
  const device = await createTestRuntime({ hasAccount: false });
  await device.services.files.writeText(SNAPSHOT_PATH, snapshotText ?? JSON.stringify(await readSnapshot()));
  return device;
}

function createServerTaskList() {
  return context.database.write(async (connection) => {
    const sourceId = await saveDavSource(connection, { dav: {}, credentialRef: 'source.1', name: 'Server' });
    const collection = { id: 'a', name: 'A', kinds: ['task'], isReadOnly: false, hasServerScheduling: false };
    return (await storeRemoteCollections(connection, sourceId, [collection]))[0].id;
  });
}

test('a new database restores and indexes the folders, events, tasks and contacts', async () => {
  for (const object of [EVENT, TASK, CONTACT]) await storeObject(object);
  await context.database.write((connection) => updateFolders(connection, () => [FOLDER]));
  const device = await createRestoredDevice();

  await device.runtime.updateBackup();

  expect(await device.database.read(listFolders)).toMatchObject([FOLDER]);
  expect(await device.queryRows('SELECT object_id FROM event_series')).toHaveLength(1);
  expect(await device.queryRows('SELECT title FROM tasks')).toEqual([{ title: 'Buy rope' }]);
  expect(await device.queryRows('SELECT title FROM contacts')).toEqual([{ title: 'Zoë Brandt' }]);
});

test.each([
  ['a created list', (connection) => insertLocalCollection(connection, LIST)],
  [
    'the renamed built-in list',
    (connection) =>
      setCollectionProperties(connection, TASK.collectionId, LIST).then(() => TASK.collectionId),
  ],
])('a new database restores a task into %s', async (_description, prepareList) => {
  await storeObject({ ...TASK, collectionId: await context.database.write(prepareList) });
  const device = await createRestoredDevice();

  await device.runtime.updateBackup();

  const tasks = await device.database.read((connection) => listTasks(connection, { isDone: false }, 10));
  expect(tasks).toMatchObject([{ listName: LIST.name, color: LIST.color }]);
});

test('the tasks of a deleted list leave the snapshot', async () => {
  const collectionId = await context.database.write((connection) => insertLocalCollection(connection, LIST));
  await storeObject({ ...TASK, collectionId });
  await context.runtime.updateBackup();

  await context.database.write((connection) => deleteCollectionRow(connection, collectionId));
  await context.runtime.updateBackup();

  expect(await readSavedTexts()).toEqual([]);
});

test('a database restores the snapshot only once', async () => {
  await storeObject(TASK);
  const device = await createRestoredDevice();

  await device.runtime.updateBackup();
  await device.runtime.updateBackup();

  expect(await device.queryRows('SELECT title FROM tasks')).toHaveLength(1);
});

test('a snapshot is not overwritten until it has been read', async () => {
  await storeObject(TASK);
  const device = await createRestoredDevice();
  await storeObject(CONTACT, device);
  jest.spyOn(device.services.files, 'readText').mockRejectedValueOnce(new Error('I/O error'));

  await expect(device.runtime.updateBackup()).rejects.toThrow('I/O error');
  await device.runtime.updateBackup();

  expect(await readSavedTexts(device)).toEqual([TASK.text, CONTACT.text]);
});

test('a truncated snapshot is kept, and does not prevent later backups', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createRestoredDevice('{"folders":');
  await storeObject(TASK, device);

  await device.runtime.updateBackup();

  expect(await readSavedTexts(device)).toEqual([TASK.text]);
  expect(await device.services.files.readText(`${SNAPSHOT_PATH}.invalid`)).toBe('{"folders":');
});

test('mail and the objects of a server cause no snapshot', async () => {
  context.mailStore.addMessage();
  await context.syncMail();
  await storeObject({ ...TASK, collectionId: await createServerTaskList() });

  await context.runtime.updateBackup();

  expect(await context.services.files.exists(SNAPSHOT_PATH)).toBe(false);
});

test.each([
  ['deleted', (id) => context.database.write((connection) => deleteObject(connection, id))],
  [
    'moved to a server',
    async (id) => storeObject({ ...TASK, id, collectionId: await createServerTaskList() }),
  ],
])('an object that is %s leaves the snapshot', async (_description, removeObject) => {
  const objectId = await storeObject(TASK);
  await context.runtime.updateBackup();

  await removeObject(objectId);
  await context.runtime.updateBackup();

  expect(await readSavedTexts()).toEqual([]);
});

describe('the foreground task', () => {
  let stopBackup;

  beforeEach(async () => {
    jest.useFakeTimers();
    context.services.hasDeviceBackup = true;
    stopBackup = startDeviceBackup(context.runtime);
    await jest.advanceTimersByTimeAsync(0);
    await storeObject(TASK);
  });

  test('saves a change after the delay', async () => {
    await jest.advanceTimersByTimeAsync(SAVE_DELAY_MS);

    expect(await readSavedTexts()).toEqual([TASK.text]);
  });

  test('saves a change at once when the app leaves the foreground', async () => {
    stopBackup();
    await jest.advanceTimersByTimeAsync(0);

    expect(await readSavedTexts()).toEqual([TASK.text]);
  });
});
