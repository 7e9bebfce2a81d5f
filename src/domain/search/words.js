/** Defines what a word is for the index, for queries and for highlighting. */

// Thai, Lao, kana, Han and Hangul do not separate every word by a space, so each character counts as a word.
const UNSPACED_CHARACTERS =
  '\\u0E01-\\u0EDF\\u3005\\u3041-\\u30FA\\u30FC\\u3400-\\u9FFF\\uAC00-\\uD7AF\\uFF66-\\uFF9D\\u{20000}-\\u{3134F}';
const WORD_PATTERN = new RegExp(
  `[${UNSPACED_CHARACTERS}]|(?:(?![${UNSPACED_CHARACTERS}])[\\p{L}\\p{N}\\p{M}\\u00AD])+`,
  'gu',
);
const NON_ASCII_PATTERN = /[^\0-\x7F]/;

// Accents, Hebrew and Arabic vowel marks, variation selectors and the soft hyphen. "й" is a letter of its own.
const IGNORED_MARK_PATTERN = /(и\u0306)|[\u0300-\u036F\u05B0-\u05BD\u064B-\u0652\uFE00-\uFE0F\u00AD]/g;

/** Letters that Unicode does not decompose. */
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ı: 'i', ς: 'σ' };
const VARIANT_LETTER_PATTERN = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** Removes the differences of case, accents and character width. */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_MARK_PATTERN, '$1')
    .replace(VARIANT_LETTER_PATTERN, (letter) => BASE_LETTERS[letter])
    .normalize('NFC');
}

export function listFoldedWords(text) {
  return foldText(text).match(WORD_PATTERN) ?? [];
}

/** Returns an iterator of the regular expression matches of the words in `text`, which are not folded. */
export function matchWords(text) {
  return text.matchAll(WORD_PATTERN);
}

/** Returns text that FTS5's ascii tokenizer splits into the words of `listFoldedWords`. */
export function prepareIndexText(text) {
  return NON_ASCII_PATTERN.test(text) ? listFoldedWords(text).join(' ') : text;
}
