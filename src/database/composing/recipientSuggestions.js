const SUGGESTION_COUNT = 5;

/** LIKE ignores case only for ASCII letters, so the pattern lists both cases of each character. */
function createPrefixPattern(text) {
  const characterClasses = [...text].map((character) =>
    '^]'.includes(character) ? character : `[${character.toLowerCase()}${character.toUpperCase()}]`,
  );
  return `${characterClasses.join('')}*`;
}

/** Returns the people with a word that starts with `text`. Those whom the user writes to most come first. */
export function suggestRecipients(connection, text, excludedEmails) {
  return connection.getAll(
    `SELECT email, max(name) AS name FROM correspondents
     WHERE (' ' || name || ' ' || email) GLOB ? AND email NOT IN (SELECT value FROM json_each(?))
     GROUP BY email ORDER BY sum(sent_count) DESC, max(last_message_at) DESC LIMIT ?`,
    [`*[ .@_-]${createPrefixPattern(text)}`, excludedEmails, SUGGESTION_COUNT],
  );
}
