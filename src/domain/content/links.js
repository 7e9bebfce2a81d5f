import { parseFragment } from 'parse5';
import { toASCII } from 'punycode/';

import { matchesDomain } from '../folderRules';

const LINK_SCHEME = /^(https?|mailto|tel):/i;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const WORD_SEPARATORS = /[\s<>()[\]"'«»“”‘’]+/;
const SHOWN_HOST =
  /^(https?:\/\/|www\.)?((?:[\p{L}\p{N}-]+\.)+(?:\p{L}{2,}|xn--[a-z0-9-]+)|\d{1,3}(?:\.\d{1,3}){3})(?:[/:?#]|[.,;!…]*$)/u;
// "report.pdf" has the form of a host name, but names a file.
const FILENAME = /\.(pdf|docx?|xlsx?|pptx?|od[tsp]|txt|csv|png|jpe?g|gif|svg|html?|js|json|ics|mp[34])$/;

const normalizeHost = (host) => toASCII(host.toLowerCase()).replace(/^www\.|\.$/g, '');

/** Returns the parsed URL when the app may open it, otherwise null. */
export function parseLinkUrl(href) {
  return LINK_SCHEME.test(href) && URL.canParse(href) ? new URL(href) : null;
}

function listShownHosts(text) {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .toLowerCase()
    .split(WORD_SEPARATORS)
    .map((word) => word.match(SHOWN_HOST))
    .filter((match) => match && (match[1] || !FILENAME.test(match[2])))
    .map((match) => match[2]);
}

/**
 * Returns `{shownHost, targetHost}` when `text` names a host and `href` leads neither to it nor to a subdomain of
 * it. `targetHost` is in ASCII, which exposes look-alike letters.
 */
export function findHostMismatch(href, text) {
  const hostname = parseLinkUrl(href)?.hostname;
  if (!hostname) return null;
  const targetHost = normalizeHost(hostname);
  const shownHost = listShownHosts(text).find((host) => !matchesDomain(targetHost, normalizeHost(host)));
  return shownHost ? { shownHost, targetHost } : null;
}

function listDescendants(root) {
  const nodes = [];
  const pendingNodes = [root];
  while (pendingNodes.length > 0) {
    const node = pendingNodes.pop();
    nodes.push(node);
    [...(node.childNodes ?? [])].reverse().forEach((child) => pendingNodes.push(child));
  }
  return nodes;
}

/**
 * Returns the text of the links in `html` that lead to `href`, because a web view reports only the URL. When the
 * web view has encoded the URL differently, the links to the same host count.
 */
export function findLinkText(html, href) {
  const target = parseLinkUrl(href);
  const links = listDescendants(parseFragment(html))
    .filter(({ tagName }) => tagName === 'a')
    .map((node) => ({ node, url: parseLinkUrl(node.attrs.find(({ name }) => name === 'href')?.value ?? '') }))
    .filter(({ url }) => url && url.hostname === target?.hostname);
  const exactLinks = links.filter(({ url }) => url.href === target.href);
  return (exactLinks.length > 0 ? exactLinks : links)
    .map(({ node }) =>
      listDescendants(node)
        .map(({ value }) => value ?? '')
        .join(''),
    )
    .join(' ');
}

/** Joins consecutive spans with one `href` into `{href, spans}`, so that styling cannot split a link's text. */
export function groupSpansByLink(spans) {
  const groups = [];
  for (const span of spans) {
    if (groups.at(-1)?.href === span.href) groups.at(-1).spans.push(span);
    else groups.push({ href: span.href, spans: [span] });
  }
  return groups;
}
