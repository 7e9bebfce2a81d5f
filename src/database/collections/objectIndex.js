import { INDEXERS } from './indexers';
import { detectObjectKind } from '../../domain/collections/objectKinds';

/** Returns the `kind` of `text`, and the indexer's `fields`, which are null when the app cannot show it. */
export function parseObject(text) {
  const kind = detectObjectKind(text);
  try {
    return { kind, fields: INDEXERS[kind]?.parseText(text) ?? null };
  } catch {
    return { kind: 'malformed', fields: null };
  }
}

/** Replaces the derived rows of `objects`, each of which is `{id, kind, fields}`. */
export async function indexObjects(connection, objects) {
  const objectIds = objects.map(({ id }) => id);
  for (const [kind, { table, insertRows }] of Object.entries(INDEXERS)) {
    await connection.run(`DELETE FROM ${table} WHERE object_id IN (SELECT value FROM json_each(?))`, [
      objectIds,
    ]);
    const entries = objects
      .filter((object) => object.kind === kind)
      .map(({ id, fields }) => ({ ...fields, objectId: id }));
    if (entries.length > 0) await insertRows(connection, entries);
  }
}
