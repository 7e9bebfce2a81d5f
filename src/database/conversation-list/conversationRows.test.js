import { listConversationRows } from './conversationRows';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { ADA, BEN } from '../../../test/factories';

test('lists conversations newest first with their latest message', async () => {
  const { mailStore, syncMail, database } = await createTestRuntime();
  mailStore.addMessage({ sender: BEN, text: 'First' });
  mailStore.addMessage({ text: 'Second' });
  mailStore.addMessage({ text: 'Third' });
  await syncMail();

  const rows = await database.read((connection) => listConversationRows(connection, { kind: 'main' }, 10));

  expect(rows).toMatchObject([
    { participants: [ADA], snippet: 'Third', unreadCount: 2, color: '#3D8BFF' },
    { participants: [BEN], snippet: 'First', unreadCount: 1 },
  ]);
});
