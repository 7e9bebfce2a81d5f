/**
 * Grouping is a function of the set of messages, never of their arrival order. Each message has at most
 * one parent, and belongs to the conversation that the participant key of its root names.
 */
import { findIdentity, findReceivingAddress, isOutgoingMessage } from './identities';
import { computeFingerprint } from './messageCopies';
import { computeParticipantKey, listOtherEmails } from './participantKeys';
import { isForwardSubject } from './subjects';

const MAX_ANCESTOR_COUNT = 20;

/** Returns the Message-IDs of the ancestors, nearest first. A long list keeps the thread's first message. */
export function listAncestorIds({ messageId, inReplyTo, references }) {
  if (inReplyTo === null && references.length === 0) return [];
  const ancestorIds = [...new Set([inReplyTo, ...[...references].reverse()])].filter(
    (ancestorId) => ancestorId !== null && ancestorId !== messageId,
  );
  if (ancestorIds.length <= MAX_ANCESTOR_COUNT) return ancestorIds;
  return [...ancestorIds.slice(0, MAX_ANCESTOR_COUNT - 1), ancestorIds.at(-1)];
}

/**
 * Returns the properties of `message` that depend on the account's identities.
 * @param {import('./participantKeys').GroupingScope} scope
 */
export function classifyMessage(message, scope) {
  const { headers } = message;
  const isOutgoing = isOutgoingMessage(message, scope.identityAddresses);
  const identity = isOutgoing
    ? findIdentity(headers.sender.email, scope.identityAddresses)
    : findReceivingAddress(headers, scope.identityAddresses);
  return {
    isOutgoing,
    receivingAddress: identity ?? scope.accountEmail,
    participantKey: computeParticipantKey({ headers, isOutgoing }, scope),
  };
}

function compareMessages(first, second) {
  if (first.date !== second.date) return first.date - second.date;
  return computeFingerprint(first) < computeFingerprint(second) ? -1 : 1;
}

function findEarliestMessage(messages) {
  return messages.reduce((earliest, message) =>
    compareMessages(message, earliest) < 0 ? message : earliest,
  );
}

function sharesOtherParty(headers, parentHeaders, identityAddresses) {
  const { sender, replyTo, to, cc, bcc, listPost } = parentHeaders;
  const parentEmails = listOtherEmails([sender, ...replyTo, ...to, ...cc, ...bcc], identityAddresses);
  const emails = listOtherEmails([...headers.to, ...headers.cc, ...headers.bcc], identityAddresses);
  return emails.some((email) => email === listPost || parentEmails.includes(email));
}

/**
 * Returns the message whose conversation `message` joins, or null when it groups by its own key.
 * @param {Map<string, object[]>} messagesByMessageId Every known ancestor of `message`.
 */
export function findParent(message, messagesByMessageId, identityAddresses) {
  const { headers } = message;
  const ancestorId = listAncestorIds(headers).find((candidateId) => messagesByMessageId.has(candidateId));
  if (ancestorId === undefined || isForwardSubject(headers.subject)) return null;

  const parent = findEarliestMessage(messagesByMessageId.get(ancestorId));
  if (message.isOutgoing && !sharesOtherParty(headers, parent.headers, identityAddresses)) return null;
  return parent;
}

/**
 * Returns the root of each message by id. A root is a message whose parent is not in `messages`; the root
 * of a reference cycle is its earliest message.
 */
export function findRoots(messages) {
  const messagesById = new Map(messages.map((message) => [message.id, message]));
  const rootsById = new Map();

  for (const message of messages) {
    const path = new Set();
    let current = message;
    while (!rootsById.has(current.id) && !path.has(current) && messagesById.has(current.parentId)) {
      path.add(current);
      current = messagesById.get(current.parentId);
    }
    const root = path.has(current)
      ? findEarliestMessage([...path].slice([...path].indexOf(current)))
      : (rootsById.get(current.id) ?? current);
    for (const { id } of path.add(current)) rootsById.set(id, root);
  }
  return rootsById;
}
