import { useState } from 'react';

import { useDefaultCollectionId } from './useCollections';
import { getParsedObject } from '../../database/collections/objects';
import { useDatabaseQuery } from '../runtime/queries';

/** Returns the query of `getParsedObject`. It does not run without an `objectId`. */
export function useParsedObject(kind, objectId) {
  return useDatabaseQuery(
    ['parsedObject', kind, objectId],
    (connection) => getParsedObject(connection, kind, objectId),
    {
      enabled: Boolean(objectId),
      gcTime: 0,
    },
  );
}

/**
 * `edited` is `{fields, collectionId, object?, collection?}`, or null while it loads. It keeps its first value, so
 * that a sync cannot replace or close what the user is typing.
 */
export function useEditedObject(kind, objectId, newFields, preferredCollectionId) {
  const query = useParsedObject(kind, objectId);
  const [defaultCollectionId] = useDefaultCollectionId(kind, preferredCollectionId);
  const [edited, setEdited] = useState(null);
  if (!edited && query.data) setEdited({ ...query.data, collectionId: query.data.collection.id });
  if (!edited && !objectId && defaultCollectionId)
    setEdited({ fields: newFields, collectionId: defaultCollectionId });
  return { edited, query };
}
