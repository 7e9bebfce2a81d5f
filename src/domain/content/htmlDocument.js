import { estimateLineCount } from './blockLayout';
import {
  BLOCKED_IMAGE_URI,
  buildDarkStyles,
  buildFitStyles,
  DEFAULT_STYLES,
  PADDING_STYLES,
  PREVIEW_STYLES,
  WRAPPER_STYLES,
} from './htmlStyles';

const IMAGE_PLACEHOLDER = /kithmail-remote:(\d+)|kithmail-part:([\d.]+(?:#[\d.]+)*)/g;
const IMAGE_SOURCE = /kithmail-(?:remote|part):|data:image\//;
const COLOR_SCHEME_QUERY = /\(\s*prefers-color-scheme\s*:\s*(dark|light)\s*\)/gi;
const STYLE_SHEET = /^<style>[^<]*<\/style>/;
// A background on an element that opens before the first text.
const LEADING_BACKGROUND = /^(?:\s*<[^<>]*>){0,4}?\s*<(?:div|table|center)\b[^<>]*(?:bgcolor|background)/;

const MIN_PREVIEW_HEIGHT = 112;
const MAX_PREVIEW_HEIGHT = 320;
const PREVIEW_LINE_HEIGHT = 24;

function buildContentSecurityPolicy(areImagesAllowed) {
  const imageSources = areImagesAllowed ? 'data: https: http:' : 'data:';
  return `default-src 'none'; img-src ${imageSources}; style-src 'unsafe-inline'; form-action 'none'; base-uri 'none'`;
}

/** A sender's dark rules follow the device and not the app, and many rely on a dark canvas that mail lacks here. */
function selectLightRules(styleSheet) {
  return styleSheet.replace(COLOR_SCHEME_QUERY, (_query, scheme) =>
    scheme.toLowerCase() === 'light' ? '(min-width:0)' : '(max-width:0)',
  );
}

/**
 * Returns the document for the `html` of a designed message. While images are blocked, it contains no remote image
 * URL, and its Content-Security-Policy forbids every request.
 * @param {{areImagesAllowed: boolean, partUris?: Record<string, string>, darkBackground?: string,
 *   isPreview?: boolean}} options `partUris` has the `data:` URI of each loaded inline attachment.
 *   `darkBackground` is set in dark mode.
 */
export function buildHtmlDocument(
  { html, remoteImageUrls },
  { areImagesAllowed, partUris = {}, darkBackground, isPreview },
) {
  const content = html
    .replace(STYLE_SHEET, selectLightRules)
    .replace(IMAGE_PLACEHOLDER, (_match, index, partId) => {
      const uri = partId ? partUris[partId] : areImagesAllowed && remoteImageUrls[index];
      return uri || BLOCKED_IMAGE_URI;
    });
  const styles = [
    DEFAULT_STYLES,
    LEADING_BACKGROUND.test(html.replace(STYLE_SHEET, '')) ? WRAPPER_STYLES : PADDING_STYLES,
    // Logos and text over pictures are drawn for the sender's colors, so mail with images keeps them.
    darkBackground && !IMAGE_SOURCE.test(html) ? buildDarkStyles(darkBackground) : '',
    buildFitStyles(html),
    isPreview ? PREVIEW_STYLES : '',
  ];
  return `<!doctype html><html><head><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${buildContentSecurityPolicy(areImagesAllowed)}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="color-scheme" content="only light">
<meta name="viewport" content="width=device-width">
<base target="_blank">
<style>${styles.join('')}</style></head><body dir="auto">${content}</body></html>`;
}

/** Returns the height of the card in the feed. It depends only on the body, so loading cannot move the feed. */
export function getPreviewHeight({ html, visibleText }) {
  if (IMAGE_SOURCE.test(html)) return MAX_PREVIEW_HEIGHT;
  const height = (estimateLineCount(visibleText) + 2) * PREVIEW_LINE_HEIGHT;
  return Math.min(Math.max(height, MIN_PREVIEW_HEIGHT), MAX_PREVIEW_HEIGHT);
}
