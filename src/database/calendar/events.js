import {
  createEventText,
  deleteOccurrences,
  editEvent,
  readEventDetails,
} from '../../domain/calendar/eventEdits';
import { createEventValues } from '../../domain/calendar/eventValues';
import { getCollection, getDefaultCollection } from '../collections/collections';
import { deleteObject, getObject, saveObject } from '../collections/objects';

/** Returns the result of `readEventDetails` with `object` and `collection`, or null for a deleted occurrence. */
export async function getEventDetails(connection, { objectId, recurrenceId }) {
  const object = await getObject(connection, objectId);
  const details = object?.kind === 'event' ? readEventDetails(object.text, recurrenceId) : null;
  return details && { ...details, object, collection: await getCollection(connection, object.collectionId) };
}

/** Returns the `initialValues` of the editor, with the `details` of `target` or the `url` of `draft`. */
export async function prepareEditor(connection, { target, draft }, preferredCalendarId) {
  if (target) {
    const details = await getEventDetails(connection, target);
    return details && { details, initialValues: { ...details.values, collectionId: details.collection.id } };
  }
  const calendar = await getDefaultCollection(connection, 'event', [preferredCalendarId]);
  return { url: draft.url, initialValues: { ...createEventValues(draft), collectionId: calendar.id } };
}

/**
 * Applies `changes` to the current text of `target` (`{objectId, recurrenceId}`), so that a sync during the
 * edit is kept. Without a target, or when it was deleted meanwhile, creates an event from `values`.
 */
export async function saveEvent(connection, { target, scope, values, changes, url, uid, now }) {
  const { collectionId } = values;
  const details = target && (await getEventDetails(connection, target));
  if (!details)
    return saveObject(connection, {
      collectionId,
      kind: 'event',
      text: createEventText(values, { uid, now, url }),
    });
  const { object, occurrence } = details;
  // Saving unchanged text uploads nothing, except that it accepts a conflict copy.
  if (Object.keys(changes).length === 0) return saveObject(connection, object);
  const { text, earlierText } = editEvent(object.text, {
    recurrenceId: occurrence.recurrenceId,
    scope,
    changes,
    uid,
    now,
  });
  if (!earlierText) return saveObject(connection, { ...object, collectionId, text });
  await saveObject(connection, { ...object, text: earlierText });
  return saveObject(connection, { collectionId, kind: 'event', text });
}

/** Returns the object as it was, which `saveObject` accepts to undo the deletion. */
export async function deleteEvent(connection, { objectId, recurrenceId, scope, now }) {
  const object = await getObject(connection, objectId);
  const text = object && deleteOccurrences(object.text, { recurrenceId, scope, now });
  if (text) await saveObject(connection, { ...object, text });
  else await deleteObject(connection, objectId);
  return object;
}
