import { queueDraft } from './queueMessage';
import { createTestRuntime } from '../../../test/createTestRuntime';
import { buildDraft } from '../../../test/drafts';
import { getMessages } from '../../database/messages';
import { deleteMessage, expungeMessages } from '../../database/triage/filing';
import { applyReversal } from '../../database/triage/reversal';

describe('a deleted sent message of which the server has no copy', () => {
  let context;
  let message;
  let reversal;

  const listMessages = () => context.queryRows('SELECT visibility FROM messages');

  beforeEach(async () => {
    context = await createTestRuntime();
    jest
      .spyOn(context.mailStore, 'sendMessage')
      .mockReturnValueOnce({ status: 'sent', refusedRecipients: [], isSentCopySaved: false });
    const { messageId } = await queueDraft(context.runtime, buildDraft(context.account), 0);
    await context.runtime.outbox.sendDueItems();
    [message] = await context.database.read((connection) => getMessages(connection, [messageId]));
    reversal = await context.database.write((connection) => deleteMessage(connection, message));
    await context.syncMail();
  });

  test('is in Trash', async () => {
    expect(await listMessages()).toEqual([{ visibility: 'trash' }]);
  });

  test('returns to the feed with Undo', async () => {
    await context.database.write((connection) => applyReversal(connection, reversal));

    expect(await listMessages()).toEqual([{ visibility: 'feed' }]);
  });

  test('leaves no text on the device when Trash is emptied', async () => {
    await context.database.write((connection) => expungeMessages(connection, [message], 'trash'));
    await context.syncMail();

    expect(await context.queryRows('SELECT id FROM messages UNION ALL SELECT id FROM drafts')).toEqual([]);
  });

  test('moves to the Trash of the server when its copy is saved later', async () => {
    await context.runtime.outbox.sendDueItems({ shouldRetryEarly: true });
    await context.syncMail();

    expect(context.mailStore.getMailbox('Trash').messages).toHaveLength(1);
  });
});
