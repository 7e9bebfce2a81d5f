import { getConversation } from '../../../src/database/conversations';
import { listMailboxes } from '../../../src/database/mailboxes';
import { getMessages } from '../../../src/database/messages';
import { enqueueFlagChange } from '../../../src/database/messageStates';
import { listAllViewMessages } from '../../../src/database/triage/copies';
import * as filing from '../../../src/database/triage/filing';
import { markConversationsRead, markConversationsUnread } from '../../../src/database/triage/readState';
import { applyReversal } from '../../../src/database/triage/reversal';
import { markNotSpam, markSpam } from '../../../src/database/triage/spam';
import { listMoveDestinations } from '../../../src/domain/triage';
import { searchOnServer } from '../../../src/sync/serverSearch';

const MAIN_VIEW = { kind: 'main' };
const MAX_UNDO_DELAY_MS = 8000;

function listOperationsAfter(connection, operationId) {
  return connection.getAll(
    `SELECT lookup_key AS key, message_id, kind, is_set,
       (SELECT role FROM mailboxes WHERE id = source_mailbox_id) AS source_role,
       (SELECT role FROM mailboxes WHERE id = destination_mailbox_id) AS destination_role
     FROM operations JOIN messages ON messages.id = message_id WHERE operations.id > ? ORDER BY operations.id`,
    [operationId],
  );
}

function invertOperation({ isSet, sourceRole, destinationRole, ...operation }) {
  return { ...operation, isSet: !isSet, sourceRole: destinationRole, destinationRole: sourceRole };
}

/** Returns the user's actions on stored mail. They call the functions that the triage commands call. */
export function createTriageActions({ random, recordEvent }, account, model) {
  function recordOperations(operations) {
    recordEvent('operations', operations);
    operations.forEach(model.recordUserOperation);
  }

  /** `write(connection, conversationIds, message)` acts on a message that matches the SQL `condition`. */
  function createAction(condition, write) {
    return async ({ database }) => {
      const { reversal, operations } = await database.write(async (connection) => {
        const messageIds = await connection.getColumn(
          `SELECT id FROM messages WHERE account_id = ? AND ${condition}`,
          [account.id],
        );
        const [message] = await getMessages(connection, [random.pickItem(messageIds)]);
        const [lastId] = await connection.getColumn('SELECT coalesce(max(id), 0) FROM operations');
        return {
          reversal: message && (await write(connection, [message.conversationId], message)),
          operations: await listOperationsAfter(connection, lastId),
        };
      });
      recordOperations(operations);
      if (!reversal || random.drawBoolean(0.65)) return;

      await random.waitUpTo(MAX_UNDO_DELAY_MS);
      await database.write((connection) => applyReversal(connection, reversal));
      recordEvent('undo');
      recordOperations(operations.map(invertOperation));
    };
  }

  const isInFeed = "visibility = 'feed'";
  return {
    markRead: createAction('is_in_inbox', (connection, ids) =>
      markConversationsRead(connection, ids, MAIN_VIEW),
    ),
    markUnread: createAction('is_in_inbox', (connection, ids) =>
      markConversationsUnread(connection, ids, MAIN_VIEW),
    ),
    toggleStar: createAction(`${isInFeed} AND NOT is_local`, (connection, ids, { id, isFlagged }) =>
      enqueueFlagChange(connection, [id], 'flagged', !isFlagged),
    ),
    archiveConversation: createAction('is_in_inbox', (connection, ids) =>
      filing.moveInboxMail(connection, ids, 'archive'),
    ),
    unarchiveConversation: createAction(`${isInFeed} AND NOT is_in_inbox`, (connection, ids) =>
      filing.unarchiveConversations(connection, ids),
    ),
    moveConversation: createAction('is_in_inbox', async (connection, ids, { accountId }) => {
      const destination = random.pickItem(
        listMoveDestinations(await listMailboxes(connection, accountId), MAIN_VIEW),
      );
      return destination && filing.moveConversations(connection, ids, MAIN_VIEW, destination);
    }),
    deleteConversation: createAction(isInFeed, (connection, ids) =>
      filing.deleteConversations(connection, ids, MAIN_VIEW),
    ),
    deleteMessage: createAction(isInFeed, (connection, ids, message) =>
      filing.deleteMessage(connection, message),
    ),
    restoreConversation: createAction("visibility = 'trash'", (connection, ids) =>
      filing.restoreFromTrash(connection, ids),
    ),
    emptyTrash: createAction("visibility = 'trash'", async (connection) =>
      filing.expungeMessages(
        connection,
        await listAllViewMessages(connection, { kind: 'trash', accountId: account.id }),
        'trash',
      ),
    ),
    markSpam: createAction('is_in_inbox', async (connection, ids) => {
      const { participants } = await getConversation(connection, ids[0]);
      participants.forEach(({ email }) => model.recordSpamSender(email));
      return markSpam(connection, ids);
    }),
    markNotSpam: createAction("visibility = 'spam'", (connection, ids) => markNotSpam(connection, ids)),
    /** The user does not wait for the result. */
    searchServer: (runtime) => void searchOnServer(runtime, { text: String(random.drawInteger(0, 9)) }),
  };
}
