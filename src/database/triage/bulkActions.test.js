import { reverseBulkAction, runBulkAction } from './bulkActions';
import { moveInboxMail } from './filing';
import { createTestRuntime } from '../../../test/createTestRuntime';

/** Archives one conversation for each entry of `messageCounts`. */
async function archiveConversations(messageCounts) {
  const { database, mailStore, syncMail, queryRows } = await createTestRuntime();
  messageCounts.forEach((messageCount, index) => {
    const sender = { name: '', email: `person${index}@studio.example` };
    for (let count = 0; count < messageCount; count += 1)
      mailStore.addMessage({ sender, date: '2020-01-01T00:00:00Z' });
  });
  await syncMail();
  const conversations = await queryRows('SELECT id FROM conversations ORDER BY participant_key');
  const reversals = await runBulkAction(
    database,
    conversations.map(({ id }) => id),
    (connection, conversationIds) => moveInboxMail(connection, conversationIds, 'archive'),
  );
  return { database, reversals, listStates: () => queryRows('SELECT DISTINCT state FROM conversations') };
}

test('a transaction takes whole conversations with up to 500 messages in total', async () => {
  const { reversals } = await archiveConversations([1, 2, 499]);

  expect(reversals.map(({ operations }) => operations.length)).toEqual([3, 499]);
});

test('Undo reverses every transaction', async () => {
  const { database, reversals, listStates } = await archiveConversations([2, 499]);

  await reverseBulkAction(database, reversals);

  expect(await listStates()).toEqual([{ state: 'active' }]);
});
