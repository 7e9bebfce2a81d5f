import { getAccountToken } from './searchIndex';
import { endsInPrefix } from '../../domain/search/query';

const MAX_COMPLETION_COUNT = 8;

/** Returns the first `limit` indexed words that start with `prefix`, with one index seek for each. */
function listCompletions(connection, prefix, limit) {
  const upperBound = `${prefix}\u{10FFFF}`;
  return connection.getColumn(
    `WITH RECURSIVE completions (word) AS (
       SELECT (SELECT term FROM message_search_terms WHERE term >= ? AND term <= ? LIMIT 1)
       UNION ALL
       SELECT (SELECT term FROM message_search_terms WHERE term >= word || ' ' AND term <= ? LIMIT 1)
       FROM completions WHERE word IS NOT NULL LIMIT ?)
     SELECT word FROM completions WHERE word IS NOT NULL`,
    [prefix, upperBound, upperBound, limit],
  );
}

/**
 * FTS5 reads every match of a prefix before it returns the first, but reads those of whole words lazily.
 * A prefix that has few completions therefore becomes their disjunction.
 */
async function buildPhraseExpression(connection, phrase) {
  if (!endsInPrefix(phrase)) return `"${phrase.join(' ')}"`;
  const completions = await listCompletions(connection, phrase.at(-1), MAX_COMPLETION_COUNT + 1);
  if (completions.length === 0 || completions.length > MAX_COMPLETION_COUNT) return `"${phrase.join(' ')}"*`;
  return `(${completions.map((word) => `"${[...phrase.slice(0, -1), word].join(' ')}"`).join(' OR ')})`;
}

/**
 * Builds the FTS5 query. A word has no punctuation, so it cannot end the quoted string that holds it.
 * @param {import('../../domain/search/query').Phrase[]} phrases
 */
export async function buildMatchExpression(connection, phrases, accountId) {
  const expressions = accountId ? [`"${getAccountToken(accountId)}"`] : [];
  for (const phrase of phrases) expressions.push(await buildPhraseExpression(connection, phrase));
  return expressions.join(' AND ');
}
