import { groupBy } from './arrays';
import { parseParticipantKey } from './participantKeys';

/**
 * @typedef {object} Copy A message in one mailbox, with the queued operations applied.
 * @property {number} messageId
 * @property {number} accountId
 * @property {number} conversationId
 * @property {boolean} isOutgoing
 * @property {number} mailboxId
 * @property {string} role The role of the mailbox.
 */

const MAX_UNCONFIRMED_MESSAGE_COUNT = 10;

export function listMessageIds(copies) {
  return [...new Set(copies.map(({ messageId }) => messageId))];
}

export function filterCopiesByRole(copies, ...roles) {
  return copies.filter(({ role }) => roles.includes(role));
}

/** Gmail keeps a copy of every message in All Mail, so an archive copy counts only when it is the sole one. */
function isFiledMessage(copies) {
  return copies.some(({ role }) => role === 'other') || copies.every(({ role }) => role === 'archive');
}

/**
 * Describes what moving `copies` to Trash or Spam would affect.
 * @param {Copy[]} copies
 */
export function summarizeRemoval(copies) {
  const copyGroups = [...groupBy(copies, ({ messageId }) => messageId).values()];
  const hasFiledMail = copyGroups.some(isFiledMessage);
  return {
    messageCount: copyGroups.length,
    inboxCount: listMessageIds(filterCopiesByRole(copies, 'inbox')).length,
    hasFiledMail,
    needsConfirmation: hasFiledMail || copyGroups.length > MAX_UNCONFIRMED_MESSAGE_COUNT,
  };
}

/**
 * Returns true when marking `conversation` as spam also applies to `message`. A one-to-one conversation
 * stands for its sender, and a group or list for itself and not for its members.
 */
export function matchesSpamRecord(message, conversation) {
  if (message.isOutgoing || message.accountId !== conversation.accountId) return false;
  const { kind, emails } = parseParticipantKey(conversation.participantKey);
  if (kind === 'self') return false;
  if (kind === 'direct') return message.headers.sender?.email === emails[0];
  return message.conversationId === conversation.id || message.participantKey === conversation.participantKey;
}

/** Returns true for a list view whose counts and moves concern Inbox mail only. */
export function isInboxView({ kind }) {
  return kind === 'main' || kind === 'unread';
}

/** Returns the mailboxes that "Move to" offers for the conversations of `view`. */
export function listMoveDestinations(mailboxes, view) {
  const roles = isInboxView(view) ? ['archive', 'other'] : ['inbox', 'archive', 'other'];
  return mailboxes.filter(({ id, role }) => roles.includes(role) && id !== view.mailboxId);
}
