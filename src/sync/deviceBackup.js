/** The phone's backup omits the database, which holds mail, and includes this snapshot file instead. */
import { logFailures } from './logFailures';
import { createSerialTask } from './serialTask';
import { buildSnapshot, getBackupState, restoreSnapshot, setSavedRevision } from '../database/backupSnapshot';

// A new format gets a new name, so that an older app never overwrites it.
export const SNAPSHOT_PATH = 'backup/snapshot-v1.json';
export const SAVE_DELAY_MS = 10_000;

async function readSnapshotFile(files) {
  if (!(await files.exists(SNAPSHOT_PATH))) return null;
  const text = await files.readText(SNAPSHOT_PATH);
  try {
    return JSON.parse(text);
  } catch (error) {
    console.error(`${SNAPSHOT_PATH} is not valid JSON.`, error);
    await files.copy(SNAPSHOT_PATH, `${SNAPSHOT_PATH}.invalid`);
    return null;
  }
}

/** Returns the function that restores the snapshot into a new database, and saves it after a change. */
export function createBackupUpdater({ database, services: { files } }) {
  return createSerialTask(async () => {
    const { isRestored, revision, savedRevision } = await database.read(getBackupState);
    if (!isRestored) {
      const snapshot = await readSnapshotFile(files);
      await database.write((connection) => restoreSnapshot(connection, snapshot));
    }
    if (revision === savedRevision) return;
    await files.writeText(SNAPSHOT_PATH, JSON.stringify(await database.read(buildSnapshot)));
    await database.write((connection) => setSavedRevision(connection, revision));
  });
}

/** A foreground task that updates the backup at its start, after commits, and at its end. */
export function startDeviceBackup({ database, services, updateBackup }) {
  if (!services.hasDeviceBackup) return () => {};
  let timer = null;

  const requestUpdate = logFailures('Updating the backup', () => {
    clearTimeout(timer);
    timer = null;
    return updateBackup();
  });

  requestUpdate();
  const unsubscribe = database.subscribe(() => {
    timer ??= setTimeout(requestUpdate, SAVE_DELAY_MS);
  });
  return () => {
    unsubscribe();
    requestUpdate();
  };
}
