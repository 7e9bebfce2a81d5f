/** Splits an action on many conversations into short transactions. One conversation is never split. */
import { applyReversal } from './reversal';

const MAX_BATCH_MESSAGE_COUNT = 500;

async function splitByMessageCount(connection, conversationIds) {
  const conversations = await connection.getAll(
    `SELECT value AS id, (SELECT count(*) FROM messages WHERE conversation_id = value) AS message_count
     FROM json_each(?)`,
    [conversationIds],
  );
  const batches = [];
  for (const { id, messageCount } of conversations) {
    if (batches.length === 0 || batches.at(-1).messageCount + messageCount > MAX_BATCH_MESSAGE_COUNT)
      batches.push({ ids: [], messageCount: 0 });
    batches.at(-1).ids.push(id);
    batches.at(-1).messageCount += messageCount;
  }
  return batches.map(({ ids }) => ids);
}

/**
 * @param {(connection: object, conversationIds: number[]) => Promise<import('./reversal').Reversal>} action
 * @returns {Promise<import('./reversal').Reversal[]>} One for each transaction.
 */
export async function runBulkAction(database, conversationIds, action) {
  const batches =
    conversationIds.length > 1
      ? await database.read((connection) => splitByMessageCount(connection, conversationIds))
      : [conversationIds];
  const reversals = [];
  for (const batch of batches)
    reversals.push(await database.write((connection) => action(connection, batch)));
  return reversals;
}

export async function reverseBulkAction(database, reversals) {
  for (const reversal of [...reversals].reverse())
    await database.write((connection) => applyReversal(connection, reversal));
}
