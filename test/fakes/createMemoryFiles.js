import { Buffer } from 'node:buffer';

import { createFileStore } from '../../src/platform/fileStore';

/**
 * Returns `services.files` in memory. Its downloads and uploads also work against the real server.
 * `setPickedFiles([{filename, mime, content, size?}])` sets what the picker returns. `sharedFiles` and
 * `openedFiles` record `{path, mime, content}`, and `contentsByPath` has a Buffer for every file.
 */
export function createMemoryFiles() {
  const contentsByPath = new Map();
  const sharedFiles = [];
  const openedFiles = [];
  let pickedFiles = [];

  function getContent(path) {
    if (!contentsByPath.has(path)) throw new Error(`File "${path}" does not exist.`);
    return contentsByPath.get(path);
  }

  const listPaths = (prefix) =>
    [...contentsByPath.keys()].filter((path) => `${path}/`.startsWith(`${prefix}/`));

  const store = createFileStore({
    exists: (path) => contentsByPath.has(path),
    readBytes: (path, maxByteCount) => new Uint8Array(getContent(path).subarray(0, maxByteCount)),
    readBase64: (path) => getContent(path).toString('base64'),
    copy: (sourcePath, path) => void contentsByPath.set(path, getContent(sourcePath)),
    delete: (prefix) => listPaths(prefix).forEach((path) => contentsByPath.delete(path)),
    getDirectorySize: (prefix) => listPaths(prefix).reduce((size, path) => size + getContent(path).length, 0),
    getImageUri: (path) => `file:///${path}`,
    createFormPart: (path) => new Blob([getContent(path)]),
    share: (path, mime) => void sharedFiles.push({ path, mime, content: getContent(path) }),
    open: (path, mime) => void openedFiles.push({ path, mime, content: getContent(path) }),
    pickAssets: () => pickedFiles.map((file) => ({ ...file, name: file.filename, mimeType: file.mime })),
    importAsset({ content = '', size }, path) {
      contentsByPath.set(path, Buffer.from(content));
      return size ?? getContent(path).length;
    },
    move(sourcePath, path) {
      contentsByPath.set(path, getContent(sourcePath));
      contentsByPath.delete(sourcePath);
    },
    openWriter(path) {
      const chunks = [];
      return {
        write: (chunk) => chunks.push(chunk),
        close: () => contentsByPath.set(path, Buffer.concat(chunks)),
      };
    },
  });

  const setPickedFiles = (files) => void (pickedFiles = files);
  return { ...store, contentsByPath, sharedFiles, openedFiles, setPickedFiles };
}
