import { EVENT_INDEXER } from '../calendar/eventIndexer';
import { CONTACT_INDEXER } from '../contacts/contactIndexer';
import { TASK_INDEXER } from '../tasks';

/**
 * @typedef {object} Indexer Derives the queryable rows of one kind of object from its text.
 * @property {string} table Has the column `object_id`, which references collection_objects ON DELETE CASCADE.
 * @property {(text: string) => {uid: string | null}} parseText Throws when `text` is malformed.
 * @property {(connection: object, entries: object[]) => Promise<unknown>} insertRows Each entry is a result
 *   of `parseText` with `objectId`. The object's previous rows are already deleted.
 */

/** @type {Record<'event' | 'task' | 'contact', Indexer>} */
export const INDEXERS = { event: EVENT_INDEXER, task: TASK_INDEXER, contact: CONTACT_INDEXER };
