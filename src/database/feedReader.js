import { getBodies } from './bodies';
import { listVisibleOutboxItems } from './composing/outboxItems';
import { getContactNames } from './contacts/contacts';
import { applySenderName } from './conversation-list/conversationRows';
import { getConversation } from './conversations';
import { findTrailingUnreadRun, getLatestMessage, listMessagesBefore, listMessagesFrom } from './feed';
import { getIdentityAddresses } from './identities';
import { getMessages } from './messages';

/**
 * @typedef {object} FeedStart Where a feed opens.
 * @property {import('./feed').Cursor} cursor
 * @property {number} unreadCount Above 0 when the message at `cursor` is the first of the unread run.
 * @property {boolean} isHighlighted
 */

/** @returns {Promise<FeedStart>} */
async function findStart(connection, filter, { messageId, startsAtEnd }, latestMessage) {
  const [message] = messageId ? await getMessages(connection, [messageId]) : [];
  const unreadRun = message || startsAtEnd ? null : await findTrailingUnreadRun(connection, filter);
  const { date, id } = message ?? unreadRun?.first ?? latestMessage;
  return { cursor: { date, id }, unreadCount: unreadRun?.count ?? 0, isHighlighted: Boolean(message) };
}

function listHeaderEmails({ headers: { sender, replyTo, to, cc, bcc } }) {
  return [sender ?? [], replyTo, to, cc, bcc].flat().map(({ email }) => email);
}

/** Adds `contactNames`, by address. The headers stay as they are, because a reply copies them. */
async function attachContactNames(connection, messages) {
  const names = await getContactNames(connection, messages.flatMap(listHeaderEmails));
  return messages.map((message) => {
    const entries = listHeaderEmails(message).map((email) => [email, names.get(email)]);
    return { ...message, contactNames: Object.fromEntries(entries) };
  });
}

/** `messagesById` also has the parents of the window's messages, and the message that precedes the window. */
async function readWindow(connection, filter, { cursor, olderCount, newerCount }) {
  const older = await listMessagesBefore(connection, filter, cursor, olderCount + 1);
  const newer = await listMessagesFrom(connection, filter, cursor, newerCount + 1);
  const messages = [...older.slice(-olderCount), ...newer.slice(0, newerCount)];
  const messageIds = messages.map(({ id }) => id);
  const parentIds = messages.map(({ parentId }) => parentId).filter((id) => id && !messageIds.includes(id));
  const parents = parentIds.length > 0 ? await getMessages(connection, parentIds) : [];
  const namedMessages = await attachContactNames(connection, [...parents, ...older, ...newer]);
  return {
    messageIds,
    // Keyed by id, a message keeps its object identity in the query cache when a page is added before it.
    messagesById: Object.fromEntries(namedMessages.map((message) => [message.id, message])),
    precedingMessageId: older.length > olderCount ? older[0].id : null,
    hasNewerMessages: newer.length > newerCount,
  };
}

/**
 * Returns the function that reads a window of an open conversation, or null once it has no messages. The
 * first read fixes the start, so marking messages as read does not move it.
 * @param {import('./feed').FeedFilter & {messageId?: number, startsAtEnd?: boolean}} target
 */
export function createFeedReader(target) {
  let start = null;
  // The server's version of a body never changes, and parsing it again after each commit would be slow.
  let cachedBodies = new Map();

  async function readBodies(connection, { messageIds, messagesById }) {
    const uncachedIds = messageIds.filter((id) => !cachedBodies.has(id));
    const bodies = await getBodies(connection, uncachedIds);
    const entries = messageIds.map((id) => [id, cachedBodies.get(id) ?? bodies.get(id) ?? null]);
    cachedBodies = new Map(entries.filter(([id]) => messagesById[id].hasBody));
    return Object.fromEntries(entries);
  }

  /** @param {import('../domain/feedRanges').FeedRange} range */
  return async function readFeed(connection, range) {
    const conversation = await getConversation(connection, target.conversationId);
    const filter = { conversationId: conversation?.id, visibility: target.visibility };
    const latestMessage = await getLatestMessage(connection, filter);
    if (!latestMessage) return null;

    start ??= await findStart(connection, filter, target, latestMessage);
    const feedWindow = await readWindow(connection, filter, {
      ...range,
      cursor: range.cursor ?? start.cursor,
    });
    const outboxItems = await listVisibleOutboxItems(connection);
    return {
      ...feedWindow,
      bodiesById: await readBodies(connection, feedWindow),
      outboxItemsByMessageId: Object.fromEntries(outboxItems.map((item) => [item.messageId, item])),
      identityAddresses: [...(await getIdentityAddresses(connection, conversation.accountId))],
      conversation: applySenderName(conversation, latestMessage.headers.sender),
      filter,
      latestMessage,
      start,
    };
  };
}
