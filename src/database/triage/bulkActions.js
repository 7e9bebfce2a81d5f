/** Splits an action on many messages into short transactions. */
import { listViewMessageIds } from './copies';
import { applyReversal } from './reversal';
import { createBatchWriter } from '../batchWriter';

/** Returns one step for each message. Only the first step of a conversation has its `conversationId`. */
function listSteps({ conversationId, messageIds: [firstId, ...otherIds] }) {
  return [{ conversationId, messageId: firstId }, ...otherIds.map((messageId) => ({ messageId }))];
}

/**
 * Applies `action` to the messages that `view` now shows of the conversations, so mail that arrives meanwhile
 * is not affected. `action` receives a conversation's id once, together with its latest received message.
 * @param {(connection: object, conversationIds: number[], messageIds: number[]) =>
 *   Promise<import('./reversal').Reversal>} action
 * @returns {Promise<import('./reversal').Reversal[]>} One for each transaction.
 */
export async function runBulkAction(database, conversationIds, view, action) {
  const conversations = await database.read((connection) =>
    listViewMessageIds(connection, conversationIds, view),
  );
  const writeInBatches = createBatchWriter(database, { isUserAction: true });
  return writeInBatches(conversations.flatMap(listSteps), (connection, steps) =>
    action(
      connection,
      steps.flatMap(({ conversationId }) => conversationId ?? []),
      steps.flatMap(({ messageId }) => messageId ?? []),
    ),
  );
}

export async function reverseBulkAction(database, reversals) {
  for (const reversal of [...reversals].reverse()) {
    const isBulk = reversal !== reversals[0];
    await database.write((connection) => applyReversal(connection, reversal), { isBulk });
  }
}
