/** Import and export of .ics and .vcf files. */
import { importObjects, listObjectTexts } from '../../database/collections/objectBatches';
import { parseObject } from '../../database/collections/objectIndex';
import { groupBy, splitIntoBatches } from '../../domain/arrays';
import {
  decodeObjectFile,
  getObjectFormat,
  ObjectFileError,
  MAX_IMPORT_BYTE_COUNT,
} from '../../domain/collections/objectFormats';
import { sanitizeFilename } from '../../domain/content/attachments';

// Screens can read between two batches.
const IMPORT_BATCH_SIZE = 500;
const EXPORT_DIRECTORY = 'exports/collections';

/** Reads a file in the format of `kind`. An .ics file can contain both events and tasks. */
export async function readObjectFile({ services }, { path, size }, kind) {
  if (size > MAX_IMPORT_BYTE_COUNT) {
    throw new ObjectFileError(
      'import_too_large',
      `The file size ${size} exceeds ${MAX_IMPORT_BYTE_COUNT} bytes.`,
    );
  }
  const { texts, malformedCount } = getObjectFormat(kind).splitFile(
    decodeObjectFile(await services.files.readBytes(path)),
  );
  const objects = texts
    .map((text) => ({ text, ...parseObject(text) }))
    .filter(({ fields }) => fields !== null);
  return {
    objectsByKind: groupBy(objects, (object) => object.kind),
    unreadableCount: malformedCount + texts.length - objects.length,
  };
}

/** Returns the number of added objects. One whose UID the collection already has is left out. */
export async function importIntoCollection({ database }, collectionId, objects) {
  let addedCount = 0;
  for (const batch of splitIntoBatches(objects, IMPORT_BATCH_SIZE)) {
    addedCount += await database.write((connection) => importObjects(connection, collectionId, batch), {
      isBulk: true,
    });
  }
  return addedCount;
}

export async function shareObjects({ services: { files } }, kind, name, texts) {
  const { extension, mime, joinTexts } = getObjectFormat(kind);
  const path = `${EXPORT_DIRECTORY}/${sanitizeFilename(name + extension)}`;
  await files.delete(EXPORT_DIRECTORY);
  await files.writeText(path, joinTexts(texts));
  await files.share(path, mime);
}

export async function exportCollection(runtime, { id, kinds }, name) {
  const texts = await runtime.database.read((connection) => listObjectTexts(connection, id));
  if (texts.length === 0) throw new ObjectFileError('export_empty', `Collection ${id} has no objects.`);
  await shareObjects(runtime, kinds[0], name, texts);
}
