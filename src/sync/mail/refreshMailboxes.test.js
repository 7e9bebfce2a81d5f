import { createTestRuntime } from '../../../test/createTestRuntime';
import { moveInboxMail } from '../../database/triage/filing';
import { applyReversal } from '../../database/triage/reversal';

let context;
let message;

beforeEach(async () => {
  context = await createTestRuntime();
  context.mailStore.addMessage();
  await context.syncMail();
  [message] = await context.queryRows('SELECT id, conversation_id FROM messages');
});

/** Runs `changeServer` after the server has computed its next response to `method`. */
function changeServerAfter(method, changeServer) {
  const { mailStore } = context;
  const handleRequest = mailStore[method].bind(mailStore);
  mailStore[method] = (request) => {
    mailStore[method] = handleRequest;
    const response = handleRequest(request);
    changeServer(response);
    return response;
  };
}

function archiveMessage() {
  return context.database.write((connection) =>
    moveInboxMail(connection, [message.conversationId], 'archive'),
  );
}

test('a message that another client moves after the listing keeps its row', async () => {
  changeServerAfter('listMailboxes', () =>
    context.mailStore.moveMessages({ mailbox: 'INBOX', uids: [1], destination: 'Archive' }),
  );

  await context.syncMail();

  expect(await context.queryRows('SELECT id FROM messages')).toEqual([{ id: message.id }]);
});

test('Undo follows a move without new UIDs whose destination is renumbered after the listing', async () => {
  const reversal = await archiveMessage();
  await context.database.write((connection) => applyReversal(connection, reversal));
  changeServerAfter('moveMessages', (response) => {
    response.movedMessages.length = 0;
    changeServerAfter('listMailboxes', () => context.mailStore.renumberMailbox('Archive'));
  });

  await context.syncMail();

  expect(context.mailStore.getMailbox('INBOX').messages).toHaveLength(1);
});

test('a moved copy that is deleted before the first page of its mailbox is removed', async () => {
  const listMailboxes = context.mailStore.listMailboxes.bind(context.mailStore);
  context.mailStore.listMailboxes = () =>
    listMailboxes().map((status) => ({ ...status, highestModseq: '1' }));
  await archiveMessage();
  changeServerAfter('moveMessages', () =>
    context.mailStore.expungeMessages({ mailbox: 'Archive', uids: [1] }),
  );

  await context.syncMail();
  await context.syncMail();

  expect(await context.queryRows('SELECT id FROM messages')).toEqual([]);
});
