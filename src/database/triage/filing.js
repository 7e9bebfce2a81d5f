/** Archives, moves, deletes and restores conversations. Each action returns a Reversal. */
import { captureSettings, markArchived, markUnarchived } from './conversationSettings';
import { listConversationCopies, listMessageCopies } from './copies';
import { enqueueMoves, findReturnMoves, moveCopies, moveCopiesToRole, restoreCopies } from './moves';
import { groupBy } from '../../domain/arrays';
import { filterCopiesByRole, isInboxView } from '../../domain/triage';
import { INBOX_SCOPE } from '../conversation-list/listViews';
import { enqueueOperations } from '../messageStates';

export async function listInboxCopies(connection, conversationIds, messageIds) {
  const copies = await listConversationCopies(connection, conversationIds, INBOX_SCOPE, messageIds);
  return filterCopiesByRole(copies, 'inbox');
}

/** Takes the conversations out of the main list. `moveInboxCopies` returns its inverse operations. */
async function removeFromMainList(connection, conversationIds, messageIds, moveInboxCopies) {
  const settings = await captureSettings(connection, conversationIds);
  const operations = await moveInboxCopies(await listInboxCopies(connection, conversationIds, messageIds));
  await markArchived(connection, conversationIds);
  return { operations, settings };
}

/** @param {'archive' | 'spam' | 'trash'} role */
export function moveInboxMail(connection, conversationIds, role, messageIds) {
  return removeFromMainList(connection, conversationIds, messageIds, (copies) =>
    moveCopiesToRole(connection, copies, role),
  );
}

/**
 * Returns the messages that Kithmail archived to the Inbox. A conversation that was filed elsewhere can be
 * years of mail, so only its latest received message moves.
 * @param {Set<number>} [returnedIds] Collects, across batches, the conversations of which a message has returned.
 */
export async function unarchiveConversations(
  connection,
  conversationIds,
  messageIds,
  returnedIds = new Set(),
) {
  const settings = await captureSettings(connection, conversationIds);
  const copies = await listConversationCopies(connection, conversationIds, { kind: 'archive' }, messageIds);
  const filedCopies = filterCopiesByRole(copies, 'archive', 'other');
  const returnMoves = (await findReturnMoves(connection, filedCopies)).filter(
    ({ copy, destination }) => copy.role === 'archive' && destination?.role === 'inbox',
  );
  returnMoves.forEach(({ copy }) => returnedIds.add(copy.conversationId));
  const unreturnedIds = conversationIds.filter((id) => !returnedIds.has(id));
  const receivedCopies = filedCopies.filter(
    (copy) => !copy.isOutgoing && unreturnedIds.includes(copy.conversationId),
  );
  const copiesByConversationId = groupBy(receivedCopies, ({ conversationId }) => conversationId);
  const latestCopies = [...copiesByConversationId.values()].map((group) => group.at(-1));

  const operations = [
    ...(await enqueueMoves(connection, returnMoves)),
    ...(await moveCopiesToRole(connection, latestCopies, 'inbox')),
  ];
  const sentOnlyIds = unreturnedIds.filter((id) => !copiesByConversationId.has(id));
  await markUnarchived(connection, sentOnlyIds);
  return { operations, settings };
}

/** Moves the copies that make the conversations appear in `view`. */
export async function moveConversations(connection, conversationIds, view, destination, messageIds) {
  if (isInboxView(view)) {
    return removeFromMainList(connection, conversationIds, messageIds, (copies) =>
      moveCopies(connection, copies, destination),
    );
  }
  const copies = await listConversationCopies(connection, conversationIds, view, messageIds);
  const roles = view.kind === 'archive' ? ['archive', 'other'] : [view.kind];
  const viewCopies = copies.filter(
    ({ mailboxId, role }) => mailboxId === view.mailboxId || roles.includes(role),
  );
  return { operations: await moveCopies(connection, viewCopies, destination) };
}

export async function deleteConversations(connection, conversationIds, view, messageIds) {
  const copies = await listConversationCopies(connection, conversationIds, view, messageIds);
  return { operations: await moveCopiesToRole(connection, copies, 'trash') };
}

export async function deleteMessage(connection, message) {
  return {
    operations: await moveCopiesToRole(connection, await listMessageCopies(connection, [message]), 'trash'),
  };
}

export async function restoreFromTrash(connection, conversationIds, messageIds) {
  const copies = await listConversationCopies(connection, conversationIds, { kind: 'trash' }, messageIds);
  return { operations: await restoreCopies(connection, copies) };
}

/**
 * Permanently deletes the copies of `messages` that are in Spam or Trash. This has no Reversal.
 * @param {'spam' | 'trash'} role
 */
export async function expungeMessages(connection, messages, role) {
  const copies = filterCopiesByRole(await listMessageCopies(connection, messages), role);
  await enqueueOperations(
    connection,
    copies.map(({ messageId, mailboxId }) => ({ kind: 'expunge', messageId, sourceMailboxId: mailboxId })),
  );
}
