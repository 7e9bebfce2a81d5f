/** Splits an action on many messages into short transactions. */
import { listViewMessageIds } from './copies';
import { applyReversal } from './reversal';
import { createBatchWriter } from '../batchWriter';

/** Returns one step for each message. Only the last step of a conversation has its `conversationId`. */
function listSteps({ conversationId, messageIds }) {
  const earlierSteps = messageIds.slice(0, -1).map((messageId) => ({ messageId }));
  return [...earlierSteps, { conversationId, messageId: messageIds.at(-1) }];
}

/**
 * Applies `action` to the messages that `view` shows of the conversations at its start, so mail that arrives
 * meanwhile is not affected. `action` receives the `messageIds` of a batch, and the `conversationIds` that this
 * batch completes. The last batch of a conversation has its latest received message.
 * @param {(connection: object, conversationIds: number[], messageIds: number[]) =>
 *   Promise<import('./reversal').Reversal>} action
 * @returns {Promise<import('./reversal').Reversal[]>} One for each transaction.
 */
export function runBulkAction(database, conversationIds, view, action) {
  return database.enqueueUserAction(async () => {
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
  });
}

export function reverseBulkAction(database, reversals) {
  return database.enqueueUserAction(async () => {
    for (const reversal of [...reversals].reverse()) {
      const isBulk = reversal !== reversals[0];
      await database.write((connection) => applyReversal(connection, reversal), { isBulk });
    }
  });
}
