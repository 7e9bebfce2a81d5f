import { Directory, File, FileMode } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { getRootDirectory } from './directories';
import { BINARY_MIME } from '../../domain/content/attachments';
import { pickAssets } from '../documentPicker';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export const getFile = (path) => new File(getRootDirectory(path), path);
const getDirectory = (path) => new Directory(getRootDirectory(path), path);

function prepareDestination(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  if (file.exists) file.delete();
  return file;
}

function shareFile(path, mime) {
  return shareAsync(getFile(path).uri, { mimeType: mime });
}

async function openInAndroidViewer(path, mime) {
  const intent = { data: getFile(path).contentUri, type: mime, flags: FLAG_GRANT_READ_URI_PERMISSION };
  try {
    await startActivityAsync('android.intent.action.VIEW', intent);
  } catch (error) {
    if (!/No Activity found/i.test(error.message)) throw error;
    await shareFile(path, mime);
  }
}

export const fileDriver = {
  pickAssets,
  exists: (path) => getFile(path).exists,
  copy: (sourcePath, path) => getFile(sourcePath).copy(prepareDestination(path)),
  move: (sourcePath, path) => getFile(sourcePath).move(prepareDestination(path)),
  readBase64: (path) => getFile(path).base64(),
  getImageUri: (path) => getFile(path).uri,
  createFormPart: (path) => ({ uri: getFile(path).uri, name: 'file', type: BINARY_MIME }),
  share: shareFile,
  // The share sheet of iOS lists the apps that open the file.
  open: Platform.OS === 'android' ? openInAndroidViewer : shareFile,

  async importAsset(asset, path) {
    await new File(asset.uri).move(prepareDestination(path));
    return getFile(path).size;
  },

  openWriter(path) {
    const file = prepareDestination(path);
    file.create();
    const handle = file.open(FileMode.WriteOnly);
    return { write: (chunk) => handle.writeBytes(chunk), close: () => handle.close() };
  },

  readBytes(path, maxByteCount) {
    const file = getFile(path);
    if (file.size <= maxByteCount) return file.bytes();
    const handle = file.open(FileMode.ReadOnly);
    try {
      return handle.readBytes(maxByteCount);
    } finally {
      handle.close();
    }
  },

  delete(path) {
    [getDirectory(path), getFile(path)].find((entry) => entry.exists)?.delete();
  },

  getDirectorySize(path) {
    const directory = getDirectory(path);
    return directory.exists ? directory.size : 0;
  },
};
