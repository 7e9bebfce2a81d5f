import assert from 'node:assert/strict';

const VISIBILITIES_BY_ROLE = { drafts: 'draft', spam: 'spam', trash: 'trash' };

function subtractLines(lines, excludedLines) {
  const excluded = new Set(excludedLines);
  return lines.filter((line) => !excluded.has(line));
}

function checkMessages({ storage }, mailStore) {
  const expectedLines = mailStore
    .listCopies()
    .map(({ headers, mailbox, role, uid, isSeen, isFlagged, body }) => {
      const visibility = VISIBILITIES_BY_ROLE[role] ?? 'feed';
      const snippet = visibility === 'feed' ? body.snippet : '';
      return [headers.messageId, mailbox, uid, Number(isSeen), Number(isFlagged), visibility, snippet].join(
        ' ',
      );
    });
  const lines = storage
    .queryRows(
      `SELECT lookup_key, remote_name, uid, messages.is_seen, messages.is_flagged, visibility,
         iif(visibility = 'feed', snippet, '')
       FROM messages LEFT JOIN locations ON message_id = messages.id LEFT JOIN mailboxes ON mailboxes.id = mailbox_id
       WHERE NOT is_local`,
    )
    .map((row) => Object.values(row).join(' '));
  assert.deepEqual(subtractLines(lines, expectedLines), subtractLines(expectedLines, lines));
}

function checkUnreadCounts({ storage }) {
  const wrongCounts = storage.queryRows(
    `SELECT id, unread_count FROM conversations WHERE unread_count <> (
       SELECT count(*) FROM messages JOIN locations ON message_id = messages.id
         JOIN mailboxes ON mailboxes.id = mailbox_id
       WHERE conversation_id = conversations.id AND role = 'inbox' AND NOT locations.is_seen)`,
  );
  assert.deepEqual(wrongCounts, []);
}

/** Asserts that the device shows exactly the server's mail, with the right bodies, and has nothing queued. */
export function checkConvergence({ device, server }) {
  assert.deepEqual(device.storage.queryRows('SELECT * FROM operations'), []);
  checkMessages(device, server.mailStore);
  checkUnreadCounts(device);
}
