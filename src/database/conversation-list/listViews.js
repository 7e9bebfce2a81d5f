import { isInboxView } from '../../domain/triage';
import { getEffectiveLocations } from '../messageStates';

/**
 * @typedef {object} ListView What a conversation list shows.
 * @property {'main' | 'unread' | 'archive' | 'starred' | 'trash' | 'spam' | 'mailbox' | 'selection'} kind
 * @property {number | null} [accountId] Absent for all accounts.
 * @property {number | null} [folderId] A dialogue folder of the main list.
 * @property {number} [mailboxId] For the kind 'mailbox'.
 * @property {number[]} [conversationIds] For the kind 'selection'.
 */

/** Selects the Inbox messages of a conversation wherever a view is expected. */
export const INBOX_SCOPE = { kind: 'inbox' };

/** Returns the view of the messages that a row of `view` counts as unread, and that "Move to" moves. */
export function getRowScope(view) {
  return isInboxView(view) ? INBOX_SCOPE : view;
}

// SQLite uses the partial index messages_outside_feed only when the query repeats its condition.
const MESSAGE_CONDITIONS = {
  inbox: 'is_in_inbox',
  starred: "messages.is_flagged AND +visibility = 'feed'",
  spam: "visibility <> 'feed' AND visibility = 'spam'",
  trash: "visibility <> 'feed' AND visibility = 'trash'",
};

async function buildMailboxFilter(connection, mailboxId) {
  const movingIds = await connection.getColumn(
    'SELECT DISTINCT message_id FROM operations WHERE ? IN (source_mailbox_id, destination_mailbox_id)',
    [mailboxId],
  );
  const locationsById = await getEffectiveLocations(connection, movingIds);
  const remainingIds = movingIds.filter((id) =>
    locationsById.get(id).some((location) => location.mailboxId === mailboxId),
  );
  return {
    condition: `+visibility = 'feed' AND messages.id IN (
      SELECT message_id FROM locations WHERE mailbox_id = ? AND message_id NOT IN (SELECT value FROM json_each(?))
      UNION ALL SELECT value FROM json_each(?))`,
    parameters: [mailboxId, movingIds, remainingIds],
  };
}

/** Returns the SQL `condition` and `parameters` that select the messages of `view` within a conversation. */
export async function buildMessageFilter(connection, { kind, mailboxId }) {
  if (kind === 'mailbox') return buildMailboxFilter(connection, mailboxId);
  return { condition: MESSAGE_CONDITIONS[kind] ?? "visibility = 'feed'", parameters: [] };
}
