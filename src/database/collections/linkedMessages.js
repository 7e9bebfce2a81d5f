/** Returns a subquery for the id of the visible message whose lookup key is the SQL expression `keySql`. */
export function buildLinkedMessageSql(keySql) {
  return `(SELECT linked.id FROM accounts
    CROSS JOIN messages AS linked ON linked.account_id = accounts.id AND linked.lookup_key = ${keySql}
    WHERE linked.visibility IN ('feed', 'spam', 'trash') ORDER BY linked.visibility LIMIT 1)`;
}

export function getLinkedMessage(connection, lookupKey) {
  return connection.getFirst(
    `SELECT id, conversation_id, visibility, date, snippet, headers_json FROM messages
     WHERE id = ${buildLinkedMessageSql('?')}`,
    [lookupKey],
  );
}
