/** Returns the number of messages and the size of the pages in use. SQLite reuses its free pages. */
export function getDatabaseUse(connection) {
  return connection.getFirst(
    `SELECT (SELECT count(*) FROM messages) AS message_count,
       (page_count - freelist_count) * page_size AS byte_count
     FROM pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
}
