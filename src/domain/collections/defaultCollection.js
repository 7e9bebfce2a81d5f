/**
 * Returns the one of `collections` that receives a new object of `kind`: the first writable one of
 * `preferredIds`, or else the first writable one. A hidden calendar is chosen only when all are hidden.
 */
export function chooseDefaultCollection(collections, kind, preferredIds) {
  const writableCollections = collections.filter(({ isReadOnly }) => !isReadOnly);
  const candidates = writableCollections.filter(({ isHidden }) => kind !== 'event' || !isHidden);
  const [preferred] = preferredIds.flatMap((preferredId) =>
    candidates.filter(({ id }) => id === preferredId),
  );
  return preferred ?? candidates[0] ?? writableCollections[0];
}
