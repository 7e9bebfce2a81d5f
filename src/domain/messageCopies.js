/** One message can have copies in several mailboxes. These functions recognize and merge them. */
import { deriveMessageState } from './messageState';

/** One literal has every property, because adding one to a spread copy is many times slower than replacing it. */
function createMessage({ headers, lookupKey, date, size, isLocal }, location) {
  const { visibility, isInInbox, isSeen, isFlagged } = deriveMessageState([location]);
  return {
    id: null,
    headers,
    lookupKey,
    date,
    size,
    isLocal,
    hasSentCopy: location.role === 'sent',
    hasReceivedCopy: location.role === 'inbox' || location.role === 'spam',
    visibility,
    isInInbox,
    isSeen,
    isFlagged,
    // Grouping sets the remaining properties.
    conversationId: null,
    parentId: null,
    isOutgoing: null,
    receivingAddress: null,
    participantKey: null,
  };
}

/**
 * Converts the summary of a server copy to a message that is not stored yet.
 * @param {import('../api/generated/schemas').MessageSummary} summary
 */
export function createMessageFromSummary(summary, mailboxRole) {
  const { headers, receivedAt, size, isSeen, isFlagged, isDraft } = summary;
  const arrivalTime = Date.parse(receivedAt);
  const headerTime = headers.date === null ? 0 : Date.parse(headers.date);
  // A Message-ID has no spaces, so no reference matches the substitute.
  const lookupKey = headers.messageId ?? `${size} ${headerTime || arrivalTime}`;
  const date = headerTime > 0 && headerTime <= arrivalTime ? headerTime : arrivalTime;
  return createMessage(
    { headers, lookupKey, date, size, isLocal: false },
    { role: mailboxRole, isSeen, isFlagged, isDraft },
  );
}

/** Returns the message that stands for an Outbox item until the server has a copy. */
export function createLocalMessage(headers, date) {
  return createMessage(
    { headers, lookupKey: headers.messageId, date, size: 0, isLocal: true },
    { role: 'sent', isSeen: true, isFlagged: false, isDraft: false },
  );
}

export function computeFingerprint({ lookupKey, headers }) {
  return [lookupKey, headers.sender?.email, Date.parse(headers.date), headers.subject].join('\n');
}

export function isCopyOf(message, copy) {
  // The server sets the Date of an outgoing message, so only its random Message-ID identifies it.
  if (message.isLocal) return message.lookupKey === copy.lookupKey;
  return computeFingerprint(message) === computeFingerprint(copy);
}

/** Copies that came through different lists differ in their list fields. The lowest List-Id wins. */
function pickListHeaders(first, second) {
  if (first.listId === null) return second;
  return second.listId !== null && second.listId < first.listId ? second : first;
}

/** Returns `message` with what `copy` adds to it. The result does not depend on which came first. */
export function mergeCopy(message, copy) {
  if (message.isLocal) {
    return { ...message, headers: copy.headers, date: copy.date, size: copy.size, isLocal: false };
  }
  const [first, second] = [message.headers, copy.headers];
  const { listId, listName, listPost } = pickListHeaders(first, second);
  return {
    ...message,
    headers: {
      ...first,
      listId,
      listName,
      listPost,
      isBulk: first.isBulk || second.isBulk,
      bcc: first.bcc.length > 0 ? first.bcc : second.bcc,
      deliveredTo:
        first.deliveredTo.join() > second.deliveredTo.join() ? first.deliveredTo : second.deliveredTo,
    },
    date: Math.min(message.date, copy.date),
    hasSentCopy: message.hasSentCopy || copy.hasSentCopy,
    hasReceivedCopy: message.hasReceivedCopy || copy.hasReceivedCopy,
  };
}
