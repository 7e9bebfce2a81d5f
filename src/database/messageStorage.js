/** Adds and removes messages, and keeps grouping and conversation summaries consistent with them. */
import { getAccount } from './accounts';
import { refreshConversations } from './conversationSummaries';
import { recordCorrespondents } from './correspondents';
import { recordDiscussionLists } from './discussionLists';
import { addIdentities } from './identities';
import { upsertLocations } from './locations';
import { groupMessages } from './messageGrouping';
import {
  deleteMessageRows,
  findDescendants,
  findMessagesByLookupKey,
  findOutgoingMessagesByAddress,
  getMessages,
  getNextMessageId,
} from './messages';
import { refreshMessageStates } from './messageStates';
import { indexNewMessages, reindexMessages } from './search/searchIndex';
import { groupBy } from '../domain/arrays';
import { findAliasCandidates } from '../domain/identities';
import { createLocalMessage, createMessageFromSummary, isCopyOf, mergeCopy } from '../domain/messageCopies';

/** Assigns each copy to a known message or to a new one. `messageIds` parallels `copies`. */
async function matchCopies(connection, accountId, copies) {
  const storedMessages = await findMessagesByLookupKey(
    connection,
    accountId,
    copies.map(({ lookupKey }) => lookupKey),
  );
  const candidatesByLookupKey = groupBy(storedMessages, ({ lookupKey }) => lookupKey);
  const firstNewId = await getNextMessageId(connection);
  const messagesById = new Map();
  const newMessages = [];
  const mergedIds = [];

  const messageIds = copies.map((copy) => {
    const candidates = candidatesByLookupKey.get(copy.lookupKey) ?? [];
    const match = candidates.find((candidate) => isCopyOf(candidate, copy));
    if (match) {
      messagesById.set(match.id, mergeCopy(messagesById.get(match.id) ?? match, copy));
      mergedIds.push(match.id);
      return match.id;
    }
    const message = { ...copy, id: firstNewId + newMessages.length };
    newMessages.push(message);
    messagesById.set(message.id, message);
    candidatesByLookupKey.set(copy.lookupKey, [...candidates, message]);
    return message.id;
  });
  return { messageIds, messages: [...messagesById.values()], newMessages, mergedIds };
}

async function discoverAliases(connection, accountId, sentSummaries) {
  const { email } = await getAccount(connection, accountId);
  const aliases = findAliasCandidates(
    sentSummaries.map(({ headers }) => headers),
    email,
  );
  await addIdentities(connection, accountId, aliases);
}

/**
 * Stores server copies of `mailbox`. Storing a copy again only updates its flags.
 * @param {import('../api/generated/schemas').MessageSummary[]} summaries
 * @returns {Promise<{messageIds: number[], newMessageIds: number[]}>} Both in ascending UID order.
 */
export async function storeSummaries(connection, mailbox, summaries) {
  if (summaries.length === 0) return { messageIds: [], newMessageIds: [] };
  const { accountId, role } = mailbox;
  if (role === 'sent') await discoverAliases(connection, accountId, summaries);

  // Ids ascend with UIDs, which orders messages that have the same date.
  const sortedSummaries = [...summaries].sort((first, second) => first.uid - second.uid);
  const copies = sortedSummaries.map((summary) => createMessageFromSummary(summary, role));
  const { messageIds, messages, newMessages, mergedIds } = await matchCopies(connection, accountId, copies);

  const postAddresses = await recordDiscussionLists(connection, accountId, copies);
  await groupMessages(connection, accountId, messages);
  for (const postAddress of postAddresses) {
    await groupMessages(
      connection,
      accountId,
      await findOutgoingMessagesByAddress(connection, accountId, postAddress),
    );
  }

  const locations = sortedSummaries.map(({ uid, isSeen, isFlagged, isDraft }, index) => ({
    uid,
    messageId: messageIds[index],
    isSeen,
    isFlagged,
    isDraft,
  }));
  await upsertLocations(connection, mailbox.id, locations);
  await refreshMessageStates(connection, mergedIds);
  await recordCorrespondents(connection, accountId, newMessages);
  await indexNewMessages(
    connection,
    accountId,
    newMessages.filter(({ id }) => !mergedIds.includes(id)),
  );
  await reindexMessages(connection, mergedIds);
  return { messageIds, newMessageIds: newMessages.map(({ id }) => id) };
}

/**
 * Stores an outgoing message that the server does not have yet, and returns it. Its first server copy
 * takes over the row.
 * @param {import('../api/generated/schemas').MessageHeaders} headers
 */
export async function storeLocalMessage(connection, accountId, headers) {
  const message = { ...createLocalMessage(headers, Date.now()), id: await getNextMessageId(connection) };
  await groupMessages(connection, accountId, [message]);
  await recordCorrespondents(connection, accountId, [message]);
  await indexNewMessages(connection, accountId, [message]);
  const [storedMessage] = await getMessages(connection, [message.id]);
  return storedMessage;
}

/** Deletes the messages from the device, and regroups their replies. */
export async function deleteMessages(connection, accountId, messageIds) {
  const deletedRows = await deleteMessageRows(connection, messageIds);
  const replies = await findDescendants(
    connection,
    accountId,
    deletedRows.map(({ lookupKey }) => lookupKey),
  );
  await groupMessages(connection, accountId, replies);
  await refreshConversations(
    connection,
    deletedRows.map(({ conversationId }) => conversationId),
  );
}
