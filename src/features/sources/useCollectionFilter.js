import { useState } from 'react';

import { useCollections } from './useCollections';
import { useSetting } from '../runtime/RuntimeContext';

/** Returns the id of the collection that the section of `kind` shows, and the function that changes it. */
export function useShownCollectionId(kind) {
  const [shownIds, setShownIds] = useSetting('shownCollectionIds');
  return [shownIds[kind], (collectionId) => setShownIds({ ...shownIds, [kind]: collectionId })];
}

/** Returns the state of a CollectionHeader. `collectionId` is null while all collections show. */
export function useCollectionFilter(kind) {
  const collections = useCollections(kind);
  const [chosenId, selectCollection] = useShownCollectionId(kind);
  const [searchText, setSearchText] = useState(null);
  const collection = collections.find(({ id }) => id === chosenId);
  return {
    kind,
    collections,
    collection,
    collectionId: collection?.id ?? null,
    selectCollection,
    isSearching: searchText !== null,
    query: searchText ?? '',
    setSearchText,
  };
}
