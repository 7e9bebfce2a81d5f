/** Writes lines as HTML: for the rich editor, and for the mail that recipients get. */
import escapeHtml from 'escape-html';

const TAGS_BY_STYLE = { bold: 'b', italic: 'i', underline: 'u', strikethrough: 's', code: 'code' };
const QUOTE_STYLE = 'margin:0 0 0 0.8ex;border-left:2px solid #ccc;padding-left:1ex';

function formatSpan({ text, styles, href }, index) {
  // HTML collapses a space at the start of a line, and one that follows another space.
  const collapsibleSpaces = index === 0 ? /^ | (?= )/g : / (?= )/g;
  const styledText = styles.reduce(
    (html, style) => `<${TAGS_BY_STYLE[style]}>${html}</${TAGS_BY_STYLE[style]}>`,
    escapeHtml(text.replace(collapsibleSpaces, '\u00a0')),
  );
  return href ? `<a href="${escapeHtml(href)}">${styledText}</a>` : styledText;
}

const formatSpans = ({ spans }) => spans.map(formatSpan).join('');

function formatImage({ partId, altText, width }) {
  const widthAttribute = width ? ` width="${width}"` : '';
  return `<img src="cid:${escapeHtml(partId)}" alt="${escapeHtml(altText)}"${widthAttribute} style="max-width:100%">`;
}

/** Splits `lines` into runs of adjacent lines that have the same container element, or none. */
function splitIntoRuns(lines) {
  const runs = [];
  for (const line of lines) {
    const tag = line.quoteDepth > 0 ? 'blockquote' : line.listTag;
    if (runs.at(-1)?.tag === tag) runs.at(-1).lines.push(line);
    else runs.push({ tag, lines: [line] });
  }
  return runs;
}

function formatLines(allLines, dialect) {
  const parts = splitIntoRuns(allLines).map(({ tag, lines }) => {
    if (tag === null) return lines.map((line) => dialect.formatLine(dialect.formatContent(line))).join('');
    if (tag !== 'blockquote')
      return `<${tag}>${lines.map((line) => `<li>${dialect.formatContent(line)}</li>`).join('')}</${tag}>`;
    const innerLines = lines.map((line) => ({ ...line, quoteDepth: line.quoteDepth - 1 }));
    return `<blockquote${dialect.quoteAttributes}>${formatLines(innerLines, dialect)}</blockquote>`;
  });
  return parts.join('');
}

/** With `isHistory`, quotes are marked as cited mail, which mail clients collapse. */
export function formatMailHtml(lines, { isHistory = false } = {}) {
  return formatLines(lines, {
    formatContent: (line) => (line.image ? formatImage(line.image) : formatSpans(line)),
    // Mail clients give a p element margins, which would double the line spacing.
    formatLine: (html) => `<div dir="auto">${html || '<br>'}</div>`,
    quoteAttributes: `${isHistory ? ' type="cite"' : ''} style="${QUOTE_STYLE}"`,
  });
}

export function formatEditorHtml(lines) {
  // The editor cannot nest a quote or a list inside a quote.
  const flatLines = lines.map((line) =>
    line.quoteDepth > 0 ? { ...line, quoteDepth: 1, listTag: null } : line,
  );
  const formatLine = (html) => (html ? `<p>${html}</p>` : '<br>');
  return `<html>${formatLines(flatLines, { formatContent: formatSpans, formatLine, quoteAttributes: '' })}</html>`;
}
