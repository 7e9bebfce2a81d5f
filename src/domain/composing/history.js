import escapeHtml from 'escape-html';

import { convertBlocksToLines } from './blocks';
import { convertTextToLines } from './lines';

/**
 * @typedef {object} History A copy of the answered or forwarded content, which outlives its message.
 * @property {'quote' | 'forward'} kind
 * @property {import('./lines').Line[]} headerLines
 * @property {import('./lines').Line[]} lines
 * @property {string | null} html The markup of designed mail, which is sent in place of `lines`.
 */

export function getVisibleLines({ html, blocks, visibleText }) {
  return html === null ? convertBlocksToLines(blocks) : convertTextToLines(visibleText);
}

function getCollapsedLines({ html, quotedBlocks, quotedText }) {
  return html === null || !quotedText ? convertBlocksToLines(quotedBlocks) : convertTextToLines(quotedText);
}

/** Quotes only what the sender of `body` wrote, without images and the history that they quoted. */
export function createQuote(attribution, body) {
  const lines = getVisibleLines(body).map(({ image, ...line }) => ({
    ...line,
    quoteDepth: line.quoteDepth + 1,
  }));
  if (lines.length === 0) return null;
  return { kind: 'quote', headerLines: convertTextToLines(attribution), lines, html: null };
}

/** Keeps the whole of `body`, including what a bubble collapses. */
export function createForward(headerText, body) {
  const restoreUrl = (_, index) => escapeHtml(body.remoteImageUrls[index] ?? '');
  return {
    kind: 'forward',
    headerLines: convertTextToLines(`${headerText}\n`),
    lines: [...getVisibleLines(body), ...convertTextToLines(''), ...getCollapsedLines(body)],
    html:
      body.html?.replace(/kithmail-remote:(\d+)/g, restoreUrl).replaceAll('kithmail-part:', 'cid:') ?? null,
  };
}

/** Returns the signature and the quote that a draft from the server already contains. */
export function extractHistory(body) {
  const lines = getCollapsedLines(body);
  return lines.length > 0 ? { kind: 'quote', headerLines: [], lines, html: null } : null;
}
