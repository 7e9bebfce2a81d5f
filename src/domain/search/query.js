import { listFoldedWords } from './words';

export const MAX_QUERY_LENGTH = 200;

/**
 * @typedef {string[]} Phrase Folded words that must be adjacent. The last one can be a prefix.
 */

/** Reduces white space, control characters and double quotes to single spaces, and limits the length. */
export function normalizeQueryText(text) {
  const characters = [...text.replace(/[\s\p{Cc}"“”„«»]+/gu, ' ').trim()];
  return characters.slice(0, MAX_QUERY_LENGTH).join('');
}

/**
 * Returns one phrase for each space-separated part of `text`, so "ada@studio" matches only as a whole.
 * Quotes and operators have no special meaning.
 * @returns {Phrase[]} A result must contain all of them.
 */
export function parseQuery(text) {
  return normalizeQueryText(text)
    .split(' ')
    .map(listFoldedWords)
    .filter((words) => words.length > 0);
}

/** One character is the prefix of a word in nearly every message, so it matches only as a whole word. */
export function endsInPrefix(phrase) {
  return phrase.at(-1).length > 1;
}
