import { listClashes } from './occurrences';
import { applyUpdate, parseInvitation } from '../../domain/calendar/invitations';
import { answerInvitation, describeInvitation } from '../../domain/calendar/invitationState';
import { formatComponent, parseCalendar } from '../../domain/icalendar/components';
import { getCollection, getDefaultCollection } from '../collections/collections';
import { listObjectsByUid, saveObject } from '../collections/objects';
import { getIdentityAddresses } from '../identities';
import { getMessages } from '../messages';

const MAX_RELATED_MESSAGE_COUNT = 50;

/** Returns the user's own copy of the event, with its `collection`. A read-only calendar is someone else's. */
async function findStoredObject(connection, uid) {
  for (const object of await listObjectsByUid(connection, 'event', uid)) {
    const collection = await getCollection(connection, object.collectionId);
    if (!collection.isReadOnly) return { ...object, collection };
  }
  return null;
}

/**
 * Records the invitations among fetched bodies, and applies updates and cancellations to stored events.
 * @param {{messageId: number, body: import('../../api/generated/schemas').MessageBody}[]} entries
 */
export async function storeInvitations(connection, entries, { isReplay = false } = {}) {
  for (const { messageId, body } of entries) {
    const invitation = body.calendarText && parseInvitation(body.calendarText);
    const [message] = invitation ? await getMessages(connection, [messageId]) : [];
    if (!message || invitation.method === 'REPLY') continue;
    const isDeferred = message.visibility !== 'feed';
    await connection.run(
      `INSERT INTO invitation_messages (message_id, uid, is_deferred) VALUES (?, ?, ?)
       ON CONFLICT DO UPDATE SET is_deferred = excluded.is_deferred`,
      [messageId, invitation.uid, isDeferred],
    );
    const object = !isDeferred && (await findStoredObject(connection, invitation.uid));
    if (!object) continue;
    const calendar = parseCalendar(object.text);
    const identityAddresses = await getIdentityAddresses(connection, message.accountId);
    const update = { invitation, senderEmail: message.headers.sender?.email, isReplay };
    if (applyUpdate(calendar, update, identityAddresses))
      await saveObject(connection, { ...object, text: formatComponent(calendar) });
  }
}

/** Applies the updates and cancellations that had no effect in Spam or Trash, and have since left it. */
export async function applyDeferredInvitations(connection) {
  const entries = await connection.getAll(
    `SELECT message_id, body_json FROM invitation_messages
       CROSS JOIN messages ON messages.id = message_id CROSS JOIN message_bodies USING (message_id)
     WHERE is_deferred AND visibility = 'feed'`,
  );
  await storeInvitations(connection, entries, { isReplay: true });
}

async function loadContext(connection, message, invitation) {
  const object = await findStoredObject(connection, invitation.uid);
  const rows = await connection.getAll(
    `SELECT body_json ->> 'calendarText' AS calendar_text, headers_json ->> '$.sender.email' AS sender_email
     FROM invitation_messages CROSS JOIN messages ON messages.id = invitation_messages.message_id
       CROSS JOIN message_bodies ON message_bodies.message_id = messages.id
     WHERE uid = ? AND visibility = 'feed' ORDER BY date DESC LIMIT ?`,
    [invitation.uid, MAX_RELATED_MESSAGE_COUNT],
  );
  return {
    invitation,
    object,
    storedText: object?.text,
    relatedMessages: rows
      .reverse()
      .map(({ calendarText, senderEmail }) => ({ invitation: parseInvitation(calendarText), senderEmail })),
    identityAddresses: await getIdentityAddresses(connection, message.accountId),
  };
}

/** Returns the result of `describeInvitation` with `objectId` and `clashes`, or null when there is no card. */
export async function getInvitationCard(connection, message, calendarText, now) {
  const invitation = parseInvitation(calendarText);
  if (!invitation) return null;
  const context = await loadContext(connection, message, invitation);
  const card = describeInvitation(context, now);
  const hasClashCheck =
    ['open', 'published'].includes(card.state) && card.answer !== 'DECLINED' && card.occurrence.end > now;
  const clashes =
    hasClashCheck && !card.occurrence.isAllDay
      ? await listClashes(connection, card.occurrence, invitation.uid)
      : null;
  return { ...card, objectId: context.object?.id ?? null, clashes };
}

/** Stores the event with the user's answer. Returns the reply to mail, or null when none is needed. */
export async function storeAnswer(connection, { message, calendarText, answer, preferredCalendarId, now }) {
  const context = await loadContext(connection, message, parseInvitation(calendarText));
  const { text, reply } = answerInvitation(context, {
    answer,
    fallbackAddress: message.receivingAddress,
    now,
  });
  const collection =
    context.object?.collection ?? (await getDefaultCollection(connection, 'event', [preferredCalendarId]));
  await saveObject(connection, { id: context.object?.id, collectionId: collection.id, kind: 'event', text });
  // RFC 6638 section 3.2.2: such a server sends the reply itself when it stores the answer.
  return collection.hasServerScheduling ? null : reply;
}
