import { getCollection, listCollections } from './collections';
import { listSources } from './sources';
import { acceptsKind } from '../../domain/collections/collectionForm';
import { pickNextColor } from '../../domain/identityColors';

/** Returns `{collection, sources, initialValues}`, or null when `collectionId` names a deleted collection. */
export async function prepareCollectionEditor(connection, kind, collectionId) {
  const sources = (await listSources(connection)).filter((source) => acceptsKind(source, kind));
  if (collectionId) {
    const collection = await getCollection(connection, collectionId);
    if (!collection) return null;
    return { collection, sources, initialValues: { color: collection.color, sourceId: collection.sourceId } };
  }
  const usedColors = (await listCollections(connection, kind)).map(({ color }) => color);
  return { sources, initialValues: { color: pickNextColor(usedColors), sourceId: sources[0]?.id ?? null } };
}

/** Returns `{kind, count}` for each kind of object that the collection has. */
export function countObjectsByKind(connection, collectionId) {
  return connection.getAll(
    'SELECT kind, count(*) AS count FROM collection_objects WHERE collection_id = ? GROUP BY kind',
    [collectionId],
  );
}
