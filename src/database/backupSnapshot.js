/** A snapshot holds the data that no server has: the dialogue folders and the local collections. */
import { LOCAL_COLLECTION_IDS } from './collections/collections';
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
  const textsByKind = {};
  for (const [kind, collectionId] of Object.entries(LOCAL_COLLECTION_IDS)) {
    textsByKind[kind] = await listObjectTexts(connection, collectionId);
  }
  return { folders, textsByKind };
}

/** Adds the content of `snapshot`, which is null when there is none, to the stored data. */
export async function restoreSnapshot(connection, snapshot) {
  await connection.run('UPDATE backup_state SET is_restored = 1');
  if (!snapshot) return;
  await updateFolders(connection, (folders) => mergeFolders(folders, snapshot.folders));
  for (const [kind, collectionId] of Object.entries(LOCAL_COLLECTION_IDS)) {
    for (const texts of splitIntoBatches(snapshot.textsByKind[kind], RESTORE_BATCH_SIZE)) {
      const objects = texts.map((text) => ({ text, ...parseObject(text) }));
      await upsertObjects(connection, collectionId, objects);
    }
  }
}
