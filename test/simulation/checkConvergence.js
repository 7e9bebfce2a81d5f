import assert from 'node:assert/strict';

import { groupBy } from '../../src/domain/arrays';

const VISIBILITIES_BY_ROLE = { drafts: 'draft', spam: 'spam', trash: 'trash' };
const VISIBILITY_PRECEDENCE = ['feed', 'spam', 'trash', 'draft'];

function subtractLines(lines, excludedLines) {
  const excluded = new Set(excludedLines);
  return lines.filter((line) => !excluded.has(line));
}

/** Describes each of the `copies` of one message, followed by what its bubble must show. */
function describeCopies(copies) {
  const visibilities = copies.map(({ role }) => VISIBILITIES_BY_ROLE[role] ?? 'feed');
  const visibility = VISIBILITY_PRECEDENCE.find((value) => visibilities.includes(value));
  const inboxCopies = copies.filter(({ role }) => role === 'inbox');
  const messageValues = [
    Number((inboxCopies.length > 0 ? inboxCopies : copies).every(({ isSeen }) => isSeen)),
    Number(copies.some(({ isFlagged }) => isFlagged)),
    visibility,
    visibility === 'feed' ? copies[0].body.snippet : '',
    copies.length,
  ];
  return copies.map(({ headers, mailbox, uid, isSeen, isFlagged }) =>
    [headers.messageId, mailbox, uid, Number(isSeen), Number(isFlagged), ...messageValues].join(' '),
  );
}

function checkMessages({ storage }, account, mailStore) {
  const copiesByMessage = groupBy(mailStore.listCopies(), ({ headers }) => headers.messageId + headers.date);
  const expectedLines = [...copiesByMessage.values()].flatMap(describeCopies);
  const lines = storage
    .queryRows(
      `SELECT lookup_key, remote_name, uid, locations.is_seen AS is_copy_seen, locations.is_flagged AS is_copy_flagged,
         messages.is_seen, messages.is_flagged, visibility, iif(visibility = 'feed', snippet, ''),
         count(*) OVER (PARTITION BY messages.id)
       FROM messages LEFT JOIN locations ON message_id = messages.id LEFT JOIN mailboxes ON mailboxes.id = mailbox_id
       WHERE messages.account_id = ? AND NOT is_local`,
      account.id,
    )
    .map((row) => Object.values(row).join(' '));
  assert.deepEqual(subtractLines(lines, expectedLines), subtractLines(expectedLines, lines));
}

function checkUnreadCounts({ storage }) {
  const wrongCounts = storage.queryRows(
    `SELECT id, unread_count FROM conversations WHERE unread_count <> (
       SELECT count(DISTINCT messages.id) FROM messages JOIN locations ON message_id = messages.id
         JOIN mailboxes ON mailboxes.id = mailbox_id
       WHERE conversation_id = conversations.id AND role = 'inbox' AND NOT locations.is_seen)`,
  );
  assert.deepEqual(wrongCounts, []);
}

function checkAccountSeparation({ storage }) {
  const misplacedMessages = storage.queryRows(
    `SELECT lookup_key FROM messages JOIN conversations ON conversations.id = conversation_id
       JOIN locations ON message_id = messages.id JOIN mailboxes ON mailboxes.id = mailbox_id
     WHERE messages.account_id <> conversations.account_id OR messages.account_id <> mailboxes.account_id`,
  );
  assert.deepEqual(misplacedMessages, []);
}

/** Asserts that the device shows exactly the servers' mail, with the right bodies, and has nothing queued. */
export function checkConvergence({ device, server, accounts }) {
  const operations = device.storage.queryRows(
    'SELECT operations.* FROM operations JOIN messages ON messages.id = message_id WHERE NOT is_local',
  );
  assert.deepEqual(operations, []);
  for (const account of accounts) checkMessages(device, account, server.getMailStore(account.email));
  checkUnreadCounts(device);
  checkAccountSeparation(device);
}
