import { endsInPrefix } from './query';
import { foldText, matchWords } from './words';

const LEADING_CONTEXT_LENGTH = 24;
const EXCERPT_LENGTH = 200;

function endsWithPhrase(words, phrase) {
  const offset = words.length - phrase.length;
  if (offset < 0) return false;
  return phrase.every((expected, index) => {
    const { folded } = words[offset + index];
    const isPrefix = index === phrase.length - 1 && endsInPrefix(phrase);
    return isPrefix ? folded.startsWith(expected) : folded === expected;
  });
}

/** Returns the first `limit` disjoint `{start, end}` ranges of whole words that match one of `phrases`. */
function findMatchRanges(text, phrases, limit = Infinity) {
  const words = [];
  const ranges = [];
  for (const { 0: word, index } of matchWords(text)) {
    words.push({ folded: foldText(word), index });
    const phrase = phrases.find((candidate) => endsWithPhrase(words, candidate));
    if (!phrase) continue;
    const start = Math.max(words.at(-phrase.length).index, ranges.at(-1)?.end ?? 0);
    if (ranges.push({ start, end: index + word.length }) === limit) break;
  }
  return ranges;
}

function containsMatch(text, phrases) {
  return findMatchRanges(text, phrases, 1).length > 0;
}

/** @returns {{text: string, isMatch: boolean}[]} Consecutive parts of `text`. */
export function splitAtMatches(text, phrases) {
  const segments = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, phrases)) {
    segments.push(
      { text: text.slice(offset, start), isMatch: false },
      { text: text.slice(start, end), isMatch: true },
    );
    offset = end;
  }
  return [...segments, { text: text.slice(offset), isMatch: false }].filter((segment) => segment.text !== '');
}

/** Returns one line of `text` that starts shortly before its first match, or null when nothing matches. */
function createExcerpt(text, phrases) {
  const [range] = findMatchRanges(text, phrases, 1);
  if (!range) return null;
  let start = Math.max(0, range.start - LEADING_CONTEXT_LENGTH);
  if (start > 0) {
    const spaceIndex = text.slice(start, range.start).search(/\s/);
    start = spaceIndex === -1 ? range.start : start + spaceIndex;
  }
  const excerpt = text
    .slice(start, start + EXCERPT_LENGTH)
    .replace(/\s+/g, ' ')
    .trim();
  return start > 0 ? `…${excerpt}` : excerpt;
}

/** Drops the start of a one-line `text` whose first match would be truncated. */
export function shortenToMatch(text, phrases) {
  return createExcerpt(text, phrases) ?? text;
}

/**
 * Chooses the text that shows why `result` matched: its body, else a file name, else a participant whom
 * `visibleText` does not account for, else the start of the body.
 * @returns {{kind: 'body' | 'filename' | 'participant', text: string}}
 */
export function choosePreview({ bodyText, filenames, headers, snippet }, phrases, visibleText) {
  const hiddenPhrases = phrases.filter((phrase) => !containsMatch(visibleText, [phrase]));
  const previewPhrases = hiddenPhrases.length > 0 ? hiddenPhrases : phrases;

  const excerpt = createExcerpt(bodyText, previewPhrases);
  if (excerpt) return { kind: 'body', text: excerpt };
  const filename = filenames.find((candidate) => containsMatch(candidate, previewPhrases));
  if (filename) return { kind: 'filename', text: filename };
  const participant = [headers.sender, ...headers.to, ...headers.cc, ...headers.bcc]
    .filter(Boolean)
    .flatMap(({ name, email }) => [name, email])
    .find((candidate) => containsMatch(candidate, hiddenPhrases));
  return participant ? { kind: 'participant', text: participant } : { kind: 'body', text: snippet };
}
