import { listCollections } from '../../database/collections/collections';
import { useDatabaseQuery } from '../runtime/queries';
import { useSetting } from '../runtime/RuntimeContext';

const NO_COLLECTIONS = [];

export function useCollections(kind) {
  return (
    useDatabaseQuery(['collections', kind], (connection) => listCollections(connection, kind)).data ??
    NO_COLLECTIONS
  );
}

/** Returns the id of the collection for new objects, undefined while it loads, and the function that remembers one. */
export function useDefaultCollectionId(kind, preferredId) {
  const [lastIds, setLastIds] = useSetting('lastCollectionIds');
  const writableIds = useCollections(kind)
    .filter(({ isReadOnly }) => !isReadOnly)
    .map(({ id }) => id);
  return [
    [preferredId, lastIds[kind]].find((id) => writableIds.includes(id)) ?? writableIds[0],
    (collectionId) => setLastIds({ ...lastIds, [kind]: collectionId }),
  ];
}
