/** The body of a draft is a list of lines, which plain text, the rich editor and message blocks all map to. */

/**
 * @typedef {object} Line
 * @property {import('../../api/generated/schemas').TextSpan[]} spans Empty for a blank line.
 * @property {number} quoteDepth
 * @property {'ul' | 'ol' | null} listTag
 * @property {import('../../api/generated/schemas').BlockImage} [image] An inline image of the source message.
 */

const SNIPPET_LENGTH = 200;

export function createSpan(text, href = null) {
  return { text, styles: [], href };
}

/** @returns {Line} */
export function createLine(spans = [], { quoteDepth = 0, listTag = null } = {}) {
  return { spans, quoteDepth, listTag };
}

export function convertTextToLines(text) {
  return text.split(/\r\n|\r|\n/).map((lineText) => createLine(lineText ? [createSpan(lineText)] : []));
}

export function convertLinesToText(lines) {
  return lines.map(({ spans }) => spans.map(({ text }) => text).join('')).join('\n');
}

export function createSnippet(lines) {
  const text = convertLinesToText(lines).replace(/\s+/g, ' ').trim();
  // Counting code points keeps a surrogate pair whole.
  return [...text.slice(0, 2 * SNIPPET_LENGTH)].slice(0, SNIPPET_LENGTH).join('');
}

/** Returns true when a plain text input would lose a style, a link, a list or a quote of `lines`. */
export function hasFormatting(lines) {
  return lines.some(
    ({ spans, quoteDepth, listTag }) =>
      quoteDepth > 0 || listTag !== null || spans.some(({ styles, href }) => styles.length > 0 || href),
  );
}
