import { listCollections } from '../../database/collections/collections';
import { chooseDefaultCollection } from '../../domain/collections/defaultCollection';
import { useDatabaseQuery } from '../runtime/queries';
import { useSetting } from '../runtime/RuntimeContext';

const NO_COLLECTIONS = [];

export function useCollections(kind) {
  const { data } = useDatabaseQuery(['collections', kind], (connection) => listCollections(connection, kind));
  return data ?? NO_COLLECTIONS;
}

/** Returns the `preferredIds` for a new object: the collection that is shown, then the one that was last used. */
export function usePreferredCollectionIds(kind, shownId) {
  const [lastIds] = useSetting('lastCollectionIds');
  return [shownId, lastIds[kind]];
}

/** Returns the id of the collection for new objects, undefined while it loads, and the function that remembers one. */
export function useDefaultCollectionId(kind, shownId) {
  const [lastIds, setLastIds] = useSetting('lastCollectionIds');
  const preferredIds = usePreferredCollectionIds(kind, shownId);
  return [
    chooseDefaultCollection(useCollections(kind), kind, preferredIds)?.id,
    (collectionId) => setLastIds({ ...lastIds, [kind]: collectionId }),
  ];
}
