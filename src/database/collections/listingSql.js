/** SQL fragments that the task list and the contact list share. */

/** Evaluates to 'conflict', 'refused' or NULL for a row of collection_objects. */
export const SYNC_PROBLEM_SQL =
  "CASE WHEN is_conflict THEN 'conflict' WHEN upload_error_json IS NOT NULL THEN 'refused' END";

/** Returns a condition on `search_text` that has one parameter for each of `prefixes`. */
export function buildWordMatchSql(prefixes) {
  return ['true', ...prefixes.map(() => 'instr(search_text, ?)')].join(' AND ');
}
