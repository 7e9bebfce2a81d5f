import { parseFragment } from 'parse5';

import { createLine } from './lines';
import { normalizeLinkUrl } from './links';

const STYLES_BY_TAG = {
  b: 'bold',
  i: 'italic',
  u: 'underline',
  s: 'strikethrough',
  code: 'code',
  codeblock: 'code',
};
const CONTAINER_TAGS = ['ul', 'ol', 'blockquote', 'codeblock'];

function addStyle(styles, { nodeName }) {
  const style = /^h[1-6]$/.test(nodeName) ? 'bold' : STYLES_BY_TAG[nodeName];
  return style && !styles.includes(style) ? [style, ...styles] : styles;
}

/** A link that the editor detected in typed text can lack its scheme. */
function readUrl(node, attributeName) {
  return normalizeLinkUrl(node.attrs?.find(({ name }) => name === attributeName)?.value ?? '');
}

function readSpans(node, styles, href) {
  if (node.nodeName === '#text') return [{ text: node.value, styles, href }];
  const imageUrl = node.nodeName === 'img' && readUrl(node, 'src');
  if (imageUrl) return [{ text: imageUrl, styles, href: imageUrl }];
  const ownHref = readUrl(node, 'href');
  return (node.childNodes ?? []).flatMap((child) =>
    readSpans(child, addStyle(styles, node), ownHref ?? href),
  );
}

function readLines(parent, format) {
  return parent.childNodes.flatMap((node) => {
    const { nodeName } = node;
    // The native editors write a line break between block elements.
    if (nodeName === '#text' && node.value.trim() === '') return [];
    if (!CONTAINER_TAGS.includes(nodeName)) return [createLine(readSpans(node, format.styles, null), format)];
    return readLines(node, {
      styles: addStyle(format.styles, node),
      quoteDepth: format.quoteDepth + Number(nodeName === 'blockquote'),
      listTag: nodeName === 'ul' || nodeName === 'ol' ? nodeName : null,
    });
  });
}

/** Reads the rich editor's markup, in which every element outside a line is a container or a line. */
export function parseEditorHtml(html) {
  return readLines(parseFragment(html), { styles: [], quoteDepth: 0, listTag: null });
}
