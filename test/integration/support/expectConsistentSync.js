const COMPARED_TABLES = ['locations', 'messages', 'conversations'];

async function expectDatabaseToEqualServer({ stack, imapAccount, queryRows }) {
  for (const { id, remoteName } of await queryRows('SELECT id, remote_name FROM mailboxes')) {
    const serverMessages = await stack.listMessages(imapAccount, remoteName);
    const expectedRows = serverMessages
      .filter(({ flags }) => !flags.includes('\\Deleted'))
      .map(({ uid, flags, messageId }) => ({
        uid,
        messageId,
        isSeen: flags.includes('\\Seen'),
        isFlagged: flags.includes('\\Flagged'),
      }));
    const rows = await queryRows(
      `SELECT uid, '<' || lookup_key || '>' AS message_id, locations.is_seen, locations.is_flagged
       FROM locations JOIN messages ON messages.id = locations.message_id WHERE mailbox_id = ? ORDER BY uid`,
      [id],
    );
    expect({ [remoteName]: rows }).toEqual({ [remoteName]: expectedRows });
  }
  expect(
    await queryRows('SELECT id FROM messages WHERE id NOT IN (SELECT message_id FROM locations)'),
  ).toEqual([]);
  expect(await queryRows('SELECT id FROM operations')).toEqual([]);
}

async function expectUnreadCountsToMatch({ queryRows }) {
  const expectedCounts = await queryRows(
    `SELECT conversation_id AS id, count(DISTINCT message_id) AS unread_count
     FROM locations JOIN mailboxes ON mailboxes.id = mailbox_id JOIN messages ON messages.id = message_id
     WHERE role = 'inbox' AND NOT locations.is_seen GROUP BY conversation_id ORDER BY conversation_id`,
  );
  const counts = await queryRows(
    'SELECT id, unread_count FROM conversations WHERE unread_count > 0 ORDER BY id',
  );
  expect(counts).toEqual(expectedCounts);
}

async function expectSecondSyncToChangeNothing({ queryRows, syncMail }) {
  const readTables = () => Promise.all(COMPARED_TABLES.map((table) => queryRows(`SELECT * FROM ${table}`)));
  const expectedTables = await readTables();
  await syncMail();
  expect(await readTables()).toEqual(expectedTables);
}

/** Syncs, then asserts the invariants that hold after every sync scenario. */
export async function expectConsistentSync(context) {
  await context.syncMail();
  await expectDatabaseToEqualServer(context);
  await expectUnreadCountsToMatch(context);
  await expectSecondSyncToChangeNothing(context);
}
