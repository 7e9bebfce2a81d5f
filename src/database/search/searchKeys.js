/**
 * FTS5 returns matches in rowid order. The rowid of message_search is the complement of the date in seconds
 * followed by 31 bits of message id, so the newest match comes first and a query stops at its limit.
 * Keys exceed JavaScript's safe integers and stay in SQL. Changing their layout needs a migration.
 */
export function buildSearchKeySql(idSql, dateSql) {
  return `~((((${dateSql}) / 1000) << 31) | (${idSql}))`;
}

export const MATCHED_MESSAGE_ID_SQL = '(~message_search.rowid & 0x7FFFFFFF)';
