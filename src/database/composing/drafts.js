import { hasUserContent } from '../../domain/composing/drafts';
import { createSnippet } from '../../domain/composing/lines';

/** A draft that has an Outbox item keeps its row, but no editor or list shows it. */
export const IS_EDITABLE = 'drafts.id NOT IN (SELECT draft_id FROM outbox_items)';

// Regrouping can move the answered message, or merge the draft's conversation into another one.
const CONVERSATION_ID = `(SELECT coalesce(
    (SELECT conversation_id FROM messages WHERE messages.id = content_json ->> '$.answeredMessage.id'),
    (SELECT conversation_id FROM messages
     WHERE messages.account_id = drafts.account_id AND lookup_key = content_json ->> 'inReplyTo'),
    merged_into_id, conversations.id)
  FROM conversations WHERE conversations.id = drafts.conversation_id)`;

/** @returns {Promise<import('../../domain/composing/drafts').Draft | null>} */
export async function getDraft(connection, draftId) {
  const [draft = null] = await connection.getColumn('SELECT content_json FROM drafts WHERE id = ?', [
    draftId,
  ]);
  return draft;
}

/** Returns the most recently edited draft of the conversation, or null. */
export async function getConversationDraft(connection, conversationId) {
  const [draft = null] = await connection.getColumn(
    `SELECT content_json FROM drafts WHERE ${IS_EDITABLE} AND ${CONVERSATION_ID} = ?
     ORDER BY updated_at DESC LIMIT 1`,
    [conversationId],
  );
  return draft;
}

/** Returns the snippet of each conversation's most recently edited draft, by conversation id. */
export async function getDraftPreviews(connection) {
  const rows = await connection.getAll(
    `SELECT ${CONVERSATION_ID} AS current_id,
       coalesce(nullif(snippet, ''), content_json ->> '$.attachments[0].filename', content_json ->> 'subject') AS preview
     FROM drafts WHERE ${IS_EDITABLE} AND conversation_id IS NOT NULL ORDER BY updated_at`,
  );
  return Object.fromEntries(rows.map(({ currentId, preview }) => [currentId, preview]));
}

/** Schedules the deletion of the draft's copy in the Drafts mailbox. */
export async function releaseServerCopy(connection, draftId) {
  await connection.run(
    `INSERT INTO obsolete_server_drafts (account_id, server_key, server_versions_json)
     SELECT account_id, server_key, server_versions_json FROM drafts WHERE id = ? AND server_key IS NOT NULL`,
    [draftId],
  );
  await connection.run(
    "UPDATE drafts SET server_key = NULL, server_versions_json = '[]', uploaded_revision = NULL WHERE id = ?",
    [draftId],
  );
}

export async function saveDraft(connection, draft) {
  const [storedAccountId] = await connection.getColumn('SELECT account_id FROM drafts WHERE id = ?', [
    draft.id,
  ]);
  if (storedAccountId && storedAccountId !== draft.accountId) await releaseServerCopy(connection, draft.id);
  await connection.run(
    `INSERT INTO drafts (id, account_id, conversation_id, revision, updated_at, snippet, content_json)
     VALUES (?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET account_id = excluded.account_id, conversation_id = excluded.conversation_id,
       revision = excluded.revision, updated_at = excluded.updated_at, snippet = excluded.snippet,
       content_json = excluded.content_json`,
    [
      draft.id,
      draft.accountId,
      draft.conversationId,
      draft.revision,
      Date.now(),
      createSnippet(draft.lines),
      draft,
    ],
  );
}

/** Deletes the draft with its Outbox item, and returns its attachments, whose files the caller deletes. */
export async function deleteDraft(connection, draftId) {
  await releaseServerCopy(connection, draftId);
  const [draft] = await connection.getColumn('DELETE FROM drafts WHERE id = ? RETURNING content_json', [
    draftId,
  ]);
  return draft?.attachments ?? [];
}

/** Returns the `name` and the `signature` with which `draft` is sent. */
export function getDraftSender(connection, { accountId, senderAddress }) {
  return connection.getFirst(
    `SELECT display_name AS name, coalesce(signature, '') AS signature
     FROM accounts LEFT JOIN identities ON account_id = accounts.id AND address = ? WHERE accounts.id = ?`,
    [senderAddress, accountId],
  );
}

/** Returns a number that changes with every edit of a draft. */
export async function sumDraftRevisions(connection) {
  const [revisionSum] = await connection.getColumn('SELECT total(revision) FROM drafts');
  return revisionSum;
}

/** Stores an edit. A draft from which the user has removed everything is deleted. */
export function saveOrDeleteDraft(connection, draft) {
  return hasUserContent(draft) ? saveDraft(connection, draft) : deleteDraft(connection, draft.id);
}
