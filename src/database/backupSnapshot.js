/** A snapshot holds the data that no server has: the dialogue folders and the local collections. */
import {
  insertLocalCollection,
  listLocalCollections,
  LOCAL_COLLECTION_IDS,
  setCollectionProperties,
} from './collections/collections';
import { listObjectTexts, upsertObjects } from './collections/objectBatches';
import { parseObject } from './collections/objectIndex';
import { listFolders, updateFolders } from './dialogue-folders/folders';
import { splitIntoBatches } from '../domain/arrays';
import { mergeFolders } from '../domain/folderRules';

const RESTORE_BATCH_SIZE = 200;

export function getBackupState(connection) {
  return connection.getFirst('SELECT revision, saved_revision, is_restored FROM backup_state');
}

export function setSavedRevision(connection, revision) {
  return connection.run('UPDATE backup_state SET saved_revision = ?', [revision]);
}

export async function buildSnapshot(connection) {
  const folders = (await listFolders(connection)).map(({ name, rules }) => ({ name, rules }));
  const collections = [];
  for (const { id, kinds, name, color, isBuiltIn } of await listLocalCollections(connection)) {
    collections.push({
      kind: kinds[0],
      name,
      color,
      isBuiltIn,
      texts: await listObjectTexts(connection, id),
    });
  }
  return { folders, collections };
}

async function restoreCollection(connection, collection) {
  const { kind, isBuiltIn } = collection;
  const collectionId = isBuiltIn
    ? LOCAL_COLLECTION_IDS[kind]
    : await insertLocalCollection(connection, collection);
  if (isBuiltIn) await setCollectionProperties(connection, collectionId, collection);
  for (const texts of splitIntoBatches(collection.texts, RESTORE_BATCH_SIZE)) {
    const objects = texts.map((text) => ({ text, ...parseObject(text) }));
    await upsertObjects(connection, collectionId, objects);
  }
}

/** Adds the content of `snapshot`, which is null when there is none, to the stored data. */
export async function restoreSnapshot(connection, snapshot) {
  await connection.run('UPDATE backup_state SET is_restored = 1');
  if (!snapshot) return;
  await updateFolders(connection, (folders) => mergeFolders(folders, snapshot.folders));
  for (const collection of snapshot.collections) await restoreCollection(connection, collection);
}
