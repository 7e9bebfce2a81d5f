import { streamDownload } from '../api/download';
import { BINARY_MIME } from '../domain/content/attachments';

const PARTIAL_DIRECTORY = 'partial';
const PICKED_DIRECTORY = 'picked';

function validatePath(path) {
  if (path.split(/[/\\]/).some((segment) => ['', '.', '..'].includes(segment))) {
    throw new Error(`path "${path}" must be relative and have no empty, "." or ".." segment.`);
  }
  return path;
}

/**
 * Builds `services.files` on a platform's driver. Paths are relative: those below `drafts/` and `backup/` are
 * durable, and the system may evict the others. A write creates the parent directories and replaces an existing file.
 */
export function createFileStore(driver) {
  let temporaryFileCount = 0;
  let partialFileCleanup;

  function createTemporaryPath(directory) {
    temporaryFileCount += 1;
    return `${directory}/${temporaryFileCount}`;
  }

  /** The file appears at `path` only after `writeChunks` has succeeded. */
  async function writeAtomically(path, writeChunks) {
    validatePath(path);
    // A process that was killed during a write leaves its partial file behind.
    partialFileCleanup ??= driver.delete(PARTIAL_DIRECTORY);
    await partialFileCleanup;
    const partialPath = createTemporaryPath(PARTIAL_DIRECTORY);
    try {
      const writer = await driver.openWriter(partialPath);
      await writeChunks((chunk) => writer.write(chunk)).finally(() => writer.close());
      await driver.move(partialPath, path);
    } catch (error) {
      await driver.delete(partialPath);
      throw error;
    }
  }

  /**
   * Returns the files of picked, dropped or pasted `assets`. A path is readable until the next call.
   * @returns {Promise<{path: string, filename: string, mime: string, size: number}[]>}
   */
  async function importAssets(assets) {
    await driver.delete(PICKED_DIRECTORY);
    const files = [];
    for (const asset of assets) {
      const path = createTemporaryPath(PICKED_DIRECTORY);
      const size = await driver.importAsset(asset, path);
      files.push({ path, filename: asset.name, mime: asset.mimeType || BINARY_MIME, size });
    }
    return files;
  }

  const pickAssets = ({ type = '*/*', multiple = true } = {}) => driver.pickAssets({ type, multiple });
  const readBytes = async (path, maxByteCount = Infinity) =>
    driver.readBytes(validatePath(path), maxByteCount);

  return {
    pickAssets,
    importAssets,
    /** Resolves with no files when the user cancels. */
    pickFiles: async (options) => importAssets(await pickAssets(options)),
    readBytes,
    readBase64: async (path) => driver.readBase64(validatePath(path)),
    readText: async (path) => new TextDecoder().decode(await readBytes(path)),
    writeText: (path, text) => writeAtomically(path, async (write) => write(new TextEncoder().encode(text))),
    downloadFile: ({ path, ...request }) => writeAtomically(path, (write) => streamDownload(request, write)),
    exists: async (path) => driver.exists(validatePath(path)),
    copy: async (sourcePath, path) => driver.copy(validatePath(sourcePath), validatePath(path)),
    /** Deletes a file or a directory, if it exists. */
    delete: async (path) => driver.delete(validatePath(path)),
    getDirectorySize: async (path) => driver.getDirectorySize(validatePath(path)),
    /** Returns the URI from which an Image displays a raster image file. */
    getImageUri: async (path) => driver.getImageUri(validatePath(path)),
    createFormPart: async (path) => driver.createFormPart(validatePath(path)),
    /** Opens the share sheet. A browser saves the file. */
    share: async (path, mime = BINARY_MIME) => driver.share(validatePath(path), mime),
    /** Opens the file outside the app. */
    open: async (path, mime = BINARY_MIME) => driver.open(validatePath(path), mime),
  };
}
