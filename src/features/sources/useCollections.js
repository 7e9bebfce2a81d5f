import { listCollections } from '../../database/collections/collections';
import { saveObject } from '../../database/collections/objects';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime, useSetting } from '../runtime/RuntimeContext';

const NO_COLLECTIONS = [];

function chooseWritableId(collections, preferredIds) {
  const writableIds = collections.filter(({ isReadOnly }) => !isReadOnly).map(({ id }) => id);
  return preferredIds.find((id) => writableIds.includes(id)) ?? writableIds[0];
}

export function useCollections(kind) {
  const { data } = useDatabaseQuery(['collections', kind], (connection) => listCollections(connection, kind));
  return data ?? NO_COLLECTIONS;
}

/** Returns the id of the collection for new objects, undefined while it loads, and the function that remembers one. */
export function useDefaultCollectionId(kind, preferredId) {
  const [lastIds, setLastIds] = useSetting('lastCollectionIds');
  return [
    chooseWritableId(useCollections(kind), [preferredId, lastIds[kind]]),
    (collectionId) => setLastIds({ ...lastIds, [kind]: collectionId }),
  ];
}

/** Returns `(connection, text) => id`, which creates an object in the default collection. It needs no loaded query. */
export function useDefaultCollectionWriter(kind, preferredId) {
  const { settings } = useRuntime();
  return async function createObject(connection, text) {
    const collections = await listCollections(connection, kind);
    const collectionId = chooseWritableId(collections, [
      preferredId,
      settings.getState().lastCollectionIds[kind],
    ]);
    return saveObject(connection, { kind, collectionId, text });
  };
}
