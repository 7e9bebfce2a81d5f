/** Applies the rules of domain/grouping.js to the part of an account that a change can affect. */
import { getAccount } from './accounts';
import {
  ensureConversations,
  mergeEmptiedConversations,
  refreshConversations,
} from './conversationSummaries';
import { getListIdsByPostAddress } from './discussionLists';
import { getIdentityAddresses } from './identities';
import { findDescendants, findMessagesByLookupKey, setParentIds, upsertMessages } from './messages';
import { transferSpamRecords } from './triage/conversationSettings';
import { groupBy } from '../domain/arrays';
import { classifyMessage, findParent, findRoots, listAncestorIds } from '../domain/grouping';

/** @returns {Promise<import('../domain/participantKeys').GroupingScope>} */
export async function getGroupingScope(connection, accountId) {
  return {
    accountId,
    accountEmail: (await getAccount(connection, accountId)).email,
    identityAddresses: await getIdentityAddresses(connection, accountId),
    listIdsByPostAddress: await getListIdsByPostAddress(connection, accountId),
  };
}

function excludeMessages(messages, excludedMessages) {
  const excludedIds = new Set(excludedMessages.map(({ id }) => id));
  return messages.filter(({ id }) => !excludedIds.has(id));
}

/** Returns copies of `affectedMessages` with their grouping properties. All other messages keep theirs. */
async function assignConversations(connection, accountId, affectedMessages) {
  const scope = await getGroupingScope(connection, accountId);
  const messages = affectedMessages.map((message) => {
    const { isOutgoing, receivingAddress, participantKey } = classifyMessage(message, scope);
    return { ...message, isOutgoing, receivingAddress, participantKey };
  });
  const ancestorIds = new Set(messages.flatMap(({ headers }) => listAncestorIds(headers)));
  const ancestors = excludeMessages(
    await findMessagesByLookupKey(connection, accountId, [...ancestorIds]),
    messages,
  );

  const messagesByLookupKey = groupBy([...messages, ...ancestors], ({ lookupKey }) => lookupKey);
  for (const message of messages) {
    message.parentId = findParent(message, messagesByLookupKey, scope.identityAddresses)?.id ?? null;
  }

  const rootsById = findRoots(messages);
  const conversationIdsByParentId = new Map(ancestors.map(({ id, conversationId }) => [id, conversationId]));
  const rootKeys = [...rootsById.values()]
    .filter(({ parentId }) => !conversationIdsByParentId.has(parentId))
    .map(({ participantKey }) => participantKey);
  const conversationIdsByKey = await ensureConversations(connection, accountId, rootKeys);
  for (const message of messages) {
    const root = rootsById.get(message.id);
    message.conversationId =
      conversationIdsByParentId.get(root.parentId) ?? conversationIdsByKey.get(root.participantKey);
  }
  return messages;
}

/** Stores the new or changed messages in their conversations, and moves their descendants with them. */
export async function groupMessages(connection, accountId, changedMessages) {
  if (changedMessages.length === 0) return;
  const lookupKeys = changedMessages.map(({ lookupKey }) => lookupKey);
  const descendants = excludeMessages(
    await findDescendants(connection, accountId, lookupKeys),
    changedMessages,
  );
  const previousMessages = [...changedMessages, ...descendants];
  const groupedMessages = await assignConversations(connection, accountId, previousMessages);

  const messagesToStore = [];
  const reparentedMessages = [];
  const targetIdsBySourceId = new Map();
  const rekeyedIdPairs = [];
  groupedMessages.forEach((message, index) => {
    const previous = previousMessages[index];
    const hasMoved = previous.conversationId !== null && previous.conversationId !== message.conversationId;
    if (hasMoved) targetIdsBySourceId.set(previous.conversationId, message.conversationId);
    // A spam record matches by participant key, so it survives a late parent but not a change of that key.
    if (hasMoved && message.parentId === null && previous.participantKey !== message.participantKey) {
      rekeyedIdPairs.push([previous.conversationId, message.conversationId]);
    }
    if (index < changedMessages.length || hasMoved) messagesToStore.push(message);
    else if (previous.parentId !== message.parentId) reparentedMessages.push(message);
  });

  await upsertMessages(connection, accountId, messagesToStore);
  await setParentIds(connection, reparentedMessages);
  await mergeEmptiedConversations(connection, targetIdsBySourceId);
  await transferSpamRecords(connection, rekeyedIdPairs);
  const conversationIds = messagesToStore.map(({ conversationId }) => conversationId);
  await refreshConversations(connection, [...conversationIds, ...targetIdsBySourceId.keys()]);
}
