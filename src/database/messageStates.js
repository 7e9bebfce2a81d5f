/** A message's state is its server copies with its queued operations applied, so a local change wins. */
import { applyDeferredInvitations } from './calendar/invitations';
import { listAssumedSentCopies } from './composing/outboxItems';
import { refreshConversations } from './conversationSummaries';
import { listLocations } from './locations';
import { insertOperations, listMessageOperations } from './operations';
import { groupBy } from '../domain/arrays';
import { applyOperations, deriveMessageState } from '../domain/messageState';

const STATE_COLUMNS = '(visibility, is_in_inbox, is_seen, is_flagged)';
const NEW_STATE = '(value ->> 1, value ->> 2, value ->> 3, value ->> 4)';

/** Returns, by message id, the locations that each message has once the queue is replayed. */
export async function getEffectiveLocations(connection, messageIds) {
  const locations = groupBy(await listLocations(connection, messageIds), ({ messageId }) => messageId);
  if (messageIds.some((id) => !locations.has(id))) {
    for (const copy of await listAssumedSentCopies(connection)) locations.set(copy.messageId, [copy]);
  }
  const operations = groupBy(
    await listMessageOperations(connection, messageIds),
    ({ messageId }) => messageId,
  );
  return new Map(
    messageIds.map((id) => [id, applyOperations(locations.get(id) ?? [], operations.get(id) ?? [])]),
  );
}

/** Recomputes the state columns of the messages, and the summaries of their conversations. */
export async function refreshMessageStates(connection, messageIds) {
  if (messageIds.length === 0) return;
  const locationsById = await getEffectiveLocations(connection, messageIds);
  const states = [...locationsById].map(([id, locations]) => {
    const { visibility, isInInbox, isSeen, isFlagged } = deriveMessageState(locations);
    return [id, visibility, isInInbox, isSeen, isFlagged];
  });
  // A replayed operation leaves the state as it is, and must not make the UI's queries run again.
  const conversationIds = await connection.getColumn(
    `UPDATE messages SET ${STATE_COLUMNS} = ${NEW_STATE} FROM json_each(?)
     WHERE messages.id = value ->> 0 AND ${STATE_COLUMNS} <> ${NEW_STATE}
       AND (NOT is_local OR messages.id IN (SELECT message_id FROM outbox_items WHERE state = 'sent'))
     RETURNING conversation_id`,
    [states],
  );
  await refreshConversations(connection, conversationIds);
  await applyDeferredInvitations(connection);
}

/**
 * Queues the operations and applies their local effect. The sync engine replays them after the commit.
 * @param {{messageId: number, kind: 'seen' | 'flagged' | 'move' | 'expunge', isSet?: boolean,
 *   sourceMailboxId?: number, destinationMailboxId?: number}[]} operations
 */
export async function enqueueOperations(connection, operations) {
  await insertOperations(connection, operations);
  await refreshMessageStates(
    connection,
    operations.map(({ messageId }) => messageId),
  );
}

/** @param {'seen' | 'flagged'} flag */
export function enqueueFlagChange(connection, messageIds, flag, isSet) {
  return enqueueOperations(
    connection,
    messageIds.map((messageId) => ({ messageId, kind: flag, isSet })),
  );
}
