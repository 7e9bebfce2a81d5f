// Mail lists are read again after every commit, and must not copy their photos out of SQLite each time.
const MAX_CACHED_PHOTO_COUNT = 200;
const cachedUris = new Map();

/** Returns the data URI for each of `photoKeys` that exists. Null keys are ignored. */
export async function getPhotoUris(connection, photoKeys) {
  const uris = new Map(photoKeys.filter(Boolean).map((key) => [key, cachedUris.get(key)]));
  const missingKeys = [...uris.keys()].filter((key) => !cachedUris.has(key));
  if (missingKeys.length === 0) return uris;

  const photos = await connection.getAll(
    'SELECT photo_key, uri FROM contact_photos WHERE photo_key IN (SELECT value FROM json_each(?))',
    [missingKeys],
  );
  for (const { photoKey, uri } of photos) {
    uris.set(photoKey, uri);
    cachedUris.set(photoKey, uri);
    if (cachedUris.size > MAX_CACHED_PHOTO_COUNT) cachedUris.delete(cachedUris.keys().next().value);
  }
  return uris;
}
