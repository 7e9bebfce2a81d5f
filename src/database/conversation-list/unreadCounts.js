import { buildMessageFilter } from './listViews';
import { listAccounts } from '../accounts';
import { listMailboxes } from '../mailboxes';

const COUNT_FILED_UNREAD = `SELECT count(*) FROM messages INDEXED BY messages_filed_unread
  WHERE NOT is_seen AND NOT is_in_inbox AND visibility = 'feed'`;

/** The other roles have their own entry in the list menu. */
const BROWSABLE_ROLES = ['sent', 'archive', 'other'];

/** Returns the number of unread Inbox messages for each combination of account and dialogue folder. */
export function listUnreadCounts(connection) {
  return connection.getAll(
    `SELECT folder_id, account_id, sum(unread_count) AS unread_count FROM conversations
     WHERE unread_count > 0 GROUP BY folder_id, account_id`,
  );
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
