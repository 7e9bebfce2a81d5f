import { useState } from 'react';

import { useCollections } from './useCollections';

/** Returns the state of a CollectionHeader. `collectionId` is null while all collections show. */
export function useCollectionFilter(kind) {
  const collections = useCollections(kind);
  const [chosenId, selectCollection] = useState(null);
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
