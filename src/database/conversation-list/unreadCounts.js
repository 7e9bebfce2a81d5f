import { buildMessageFilter } from './listViews';
import { listAccounts } from '../accounts';
import { listMailboxes } from '../mailboxes';

const COUNT_FILED_UNREAD = `SELECT count(*) FROM messages INDEXED BY messages_filed_unread
  WHERE NOT is_seen AND NOT is_in_inbox AND visibility = 'feed'`;

/** The other roles have their own entry in the list menu. */
const BROWSABLE_ROLES = ['sent', 'archive', 'other'];

/** Counts the unread Inbox messages of an account, or of all accounts for null. */
export async function countUnreadMessages(connection, accountId = null) {
  const rows = await connection.getAll(
    `SELECT folder_id, sum(unread_count) AS unread_count FROM conversations INDEXED BY conversations_unread
     WHERE unread_count > 0 AND account_id = coalesce(?, account_id) GROUP BY folder_id`,
    [accountId],
  );
  return {
    totalCount: rows.reduce((sum, { unreadCount }) => sum + unreadCount, 0),
    countsByFolderId: Object.fromEntries(rows.map(({ folderId, unreadCount }) => [folderId, unreadCount])),
  };
}

/** Counts the unread messages outside the Inbox, Spam and Trash. */
export async function countFiledUnreadMessages(connection, accountId) {
  const [count] = await connection.getColumn(
    `${COUNT_FILED_UNREAD} AND account_id = coalesce(?, account_id)`,
    [accountId],
  );
  return count;
}

/** Returns each account's `{id, email, mailboxes}` for the Mailboxes screen, with an `unreadCount` per mailbox. */
export async function listBrowsableMailboxes(connection) {
  const sections = [];
  for (const account of await listAccounts(connection)) {
    const mailboxes = [];
    for (const { id, role, displayName } of await listMailboxes(connection, account.id)) {
      if (!BROWSABLE_ROLES.includes(role)) continue;
      const { condition, parameters } = await buildMessageFilter(connection, {
        kind: 'mailbox',
        mailboxId: id,
      });
      const [unreadCount] = await connection.getColumn(
        `${COUNT_FILED_UNREAD} AND account_id = ? AND ${condition}`,
        [account.id, ...parameters],
      );
      mailboxes.push({ id, role, displayName, unreadCount });
    }
    sections.push({ id: account.id, email: account.email, mailboxes });
  }
  return sections;
}
