/** The style sheets that adapt designed mail to the screen. No script runs in it, so CSS does all of the work. */

const createSvgUri = (attributes, content = '') =>
  `data:image/svg+xml,${encodeURIComponent(`<svg xmlns="http://www.w3.org/2000/svg"${attributes}>${content}</svg>`)}`;

/** Transparent and without a size of its own, so an element keeps the size that the mail declares. */
export const BLOCKED_IMAGE_URI = createSvgUri('');

const IMAGE_ICON_URI = createSvgUri(
  ' viewBox="0 0 24 24" fill="none" stroke="#8a8a8a" stroke-width="1.5" stroke-linecap="round"',
  '<rect x="3" y="3" width="18" height="18" rx="5"/><circle cx="8.5" cy="8.5" r="1.5"/><path d="M6 20c4-6 8-10 15-6"/>',
);

const BLOCKED_IMAGE = `img[src="${BLOCKED_IMAGE_URI}"]`;
const VISIBLE_SIZE = [0, 1, 2, 3].map((size) => `:not([width="${size}"]):not([height="${size}"])`).join('');

/** `:where()` has no specificity, so the mail's own rules take precedence. */
export const DEFAULT_STYLES = `
html{background:#fff;-webkit-text-size-adjust:100%}
body{margin:0;min-height:100vh;box-sizing:border-box;display:flow-root;background:#fff;color:#111;
font:15px/1.4 system-ui,sans-serif;overflow-wrap:break-word}
pre{white-space:pre-wrap}
blockquote{margin:8px 0;padding-left:12px;border-left:2px solid #ccc}
:where(${BLOCKED_IMAGE}:not([height])){aspect-ratio:5/2}
:where(${BLOCKED_IMAGE}:not([width])){width:48px}
${BLOCKED_IMAGE}${VISIBLE_SIZE}{border-radius:6px;
background:rgba(128,128,128,.14) url("${IMAGE_ICON_URI}") center/min(28px,60%) min(28px,60%) no-repeat}`;

/** In the feed's card, the placeholder of a large image would hide the first lines of text. */
export const PREVIEW_STYLES = `${BLOCKED_IMAGE}{max-height:84px!important}`;

/** For mail that paints no background of its own, whose text would touch the edges. */
export const PADDING_STYLES = 'body{padding:12px}';

/** The server moves the style of the mail's body to a wrapper, whose background must fill the view. */
export const WRAPPER_STYLES = 'body>div:only-child,body>style:first-child+div:last-child{min-height:100vh}';

/** Inverting swaps light and dark, the rotation restores the hues, and the blend turns black into `background`. */
export function buildDarkStyles(background) {
  return `html{background:${background}!important}
body{filter:invert(1) hue-rotate(180deg)!important;mix-blend-mode:screen}`;
}

const FIXED_WIDTH = /\bwidth(?:="|:)(\d{3,4})(?:px|")/g;
const MAX_FIXED_WIDTH_COUNT = 100;
const MIN_LAYOUT_WIDTH = 240;
// The padding that the ancestors of a fixed-width element typically add.
const ANCESTOR_PADDING = 100;

const FLUID_STYLES = `
html,body{height:auto!important}
body,body *{min-width:0!important}
body{width:auto!important}
img:not([width]){max-width:100%}
a{overflow-wrap:anywhere}`;

function buildWidthRules(width) {
  const selector = `:is([width="${width}"],[width="${width}px"],[style^="width:${width}px"],[style*=";width:${width}px"])`;
  const imageRule = `img${selector}{max-width:100%!important;object-fit:contain}`;
  if (width < MIN_LAYOUT_WIDTH) return imageRule;
  return `${imageRule}@media (max-width:${width + ANCESTOR_PADDING}px){
${selector}:not(img,td,th,col){width:100%!important;max-width:${width}px!important;box-sizing:border-box}
${selector}:is(td,th,col){width:auto!important}
img${selector}${VISIBLE_SIZE}{height:auto!important}}`;
}

/** Returns the rules that make each fixed width in `html` fluid on a screen that is too narrow for it. */
export function buildFitStyles(html) {
  const widths = new Set(Array.from(html.matchAll(FIXED_WIDTH), (match) => Number(match[1])));
  return FLUID_STYLES + [...widths].slice(0, MAX_FIXED_WIDTH_COUNT).map(buildWidthRules).join('');
}
