import { listFoldedWords } from '../search/words';

/** Returns the text in which a query word is found as the prefix of a word. */
export function buildSearchText(texts) {
  return ` ${listFoldedWords(texts.join(' ')).join(' ')}`;
}

/** Returns the substrings that a search text must contain to match `query`. */
export function listWordPrefixes(query) {
  return listFoldedWords(query).map((word) => ` ${word}`);
}

/** Returns the digits to look for in phone numbers, or null when `query` is not part of a number. */
export function parsePhoneQuery(query) {
  // A national number starts with a trunk prefix that its international form lacks.
  return (/^[\d\s()+./-]+$/.test(query) && query.replace(/\D/g, '').replace(/^0+/, '')) || null;
}
