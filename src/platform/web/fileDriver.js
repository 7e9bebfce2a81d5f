/** Stores files in the origin private file system. */
import { BINARY_MIME, PDF_MIME } from '../../domain/content/attachments';
import { pickAssets } from '../documentPicker';

const OBJECT_URL_LIFETIME_MS = 10 * 60_000;

// A picked file is read from its own location, so that one which is too large to attach is never copied.
const pickedFilesByPath = new Map();
const imageUrisByPath = new Map();

const getBasename = (path) => path.split('/').at(-1);

async function getParentHandle(path, options) {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').slice(0, -1)) handle = await handle.getDirectoryHandle(name, options);
  return handle;
}

async function getFileHandle(path, options) {
  return (await getParentHandle(path, options)).getFileHandle(getBasename(path), options);
}

async function getFile(path) {
  return pickedFilesByPath.get(path) ?? (await getFileHandle(path)).getFile();
}

async function openWriter(path) {
  return (await getFileHandle(path, { create: true })).createWritable();
}

/** Resolves with the result of `operation`, or with undefined when its file or directory does not exist. */
async function ignoreMissingEntry(operation) {
  try {
    return await operation();
  } catch (error) {
    if (error.name !== 'NotFoundError') throw error;
    return undefined;
  }
}

/**
 * An object URL has the app's origin, and a File takes its type from its extension. Replacing that type keeps
 * the browser from running an HTML or SVG file.
 */
async function createObjectUrl(path, type) {
  return URL.createObjectURL(new Blob([await getFile(path)], { type }));
}

async function createTemporaryUrl(path, type) {
  const url = await createObjectUrl(path, type);
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

async function saveFile(path) {
  const href = await createTemporaryUrl(path, BINARY_MIME);
  Object.assign(document.createElement('a'), { href, download: getBasename(path) }).click();
}

async function measureEntry(handle) {
  if (handle.kind === 'file') return (await handle.getFile()).size;
  let size = 0;
  for await (const child of handle.values()) size += await measureEntry(child);
  return size;
}

export const fileDriver = {
  pickAssets,
  openWriter,
  createFormPart: getFile,
  share: saveFile,
  exists: async (path) => Boolean(await ignoreMissingEntry(() => getFile(path))),
  copy: async (sourcePath, path) => (await getFile(sourcePath)).stream().pipeTo(await openWriter(path)),

  importAsset({ file, uri }, path) {
    URL.revokeObjectURL(uri);
    pickedFilesByPath.set(path, file);
    return file.size;
  },

  async move(sourcePath, path) {
    const handle = await getFileHandle(sourcePath);
    await handle.move(await getParentHandle(path, { create: true }), getBasename(path));
  },

  async readBytes(path, maxByteCount) {
    const file = await getFile(path);
    return new Uint8Array(await file.slice(0, Math.min(file.size, maxByteCount)).arrayBuffer());
  },

  async readBase64(path) {
    const reader = new FileReader();
    reader.readAsDataURL(await getFile(path));
    await new Promise((resolve) => reader.addEventListener('loadend', resolve));
    if (reader.error) throw reader.error;
    return reader.result.split(',')[1] ?? '';
  },

  async delete(path) {
    for (const filePath of [...pickedFilesByPath.keys(), ...imageUrisByPath.keys()]) {
      if (!`${filePath}/`.startsWith(`${path}/`)) continue;
      URL.revokeObjectURL(imageUrisByPath.get(filePath));
      imageUrisByPath.delete(filePath);
      pickedFilesByPath.delete(filePath);
    }
    await ignoreMissingEntry(async () =>
      (await getParentHandle(path)).removeEntry(getBasename(path), { recursive: true }),
    );
  },

  async getDirectorySize(path) {
    const size = await ignoreMissingEntry(async () =>
      measureEntry(await (await getParentHandle(path)).getDirectoryHandle(getBasename(path))),
    );
    return size ?? 0;
  },

  async getImageUri(path) {
    if (!imageUrisByPath.has(path)) imageUrisByPath.set(path, await createObjectUrl(path, BINARY_MIME));
    return imageUrisByPath.get(path);
  },

  async open(path, mime) {
    // After a long download the click no longer counts as user activation, and the browser blocks the window.
    const viewer = mime === PDF_MIME && window.open(await createTemporaryUrl(path, PDF_MIME));
    if (viewer) viewer.opener = null;
    else await saveFile(path);
  },
};
