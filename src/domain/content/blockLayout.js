/** Sizes are estimated from the content, so a bubble has its final height in its first render. */

const LINE_LENGTH = 40;
/** Preformatted text wraps only beyond this, because a phone cannot draw a view of unlimited width. */
export const PREFORMATTED_LINE_LENGTH = 200;
// Folding away only a few lines costs the reader a tap and saves no space.
const MIN_FOLDED_LINE_COUNT = 8;
const MAX_IMAGE_HEIGHT = 360;
const DEFAULT_ASPECT_RATIO = 3 / 2;

const countWrappedLines = (line, lineLength) => Math.max(Math.ceil(line.length / lineLength), 1);
const getLineLength = ({ kind }) => (kind === 'preformatted' ? PREFORMATTED_LINE_LENGTH : LINE_LENGTH);

export const joinSpanTexts = (spans) => spans.map(({ text }) => text).join('');

/** Estimates the number of lines that `text` takes in a phone's bubble. */
export function estimateLineCount(text, lineLength = LINE_LENGTH) {
  return text.split('\n').reduce((count, line) => count + countWrappedLines(line, lineLength), 0);
}

/** Returns the length of the prefix of `text` that fills `maxLineCount` lines and splits no word. */
function findCutOffset(text, maxLineCount, lineLength) {
  let offset = 0;
  let remainingCount = maxLineCount;
  for (const line of text.split('\n', maxLineCount)) {
    if (countWrappedLines(line, lineLength) > remainingCount) {
      const prefix = line.slice(0, remainingCount * lineLength);
      offset += prefix.replace(/\s\S{0,30}$|[\ud800-\udbff]$/, '').length;
      break;
    }
    remainingCount -= countWrappedLines(line, lineLength);
    offset += line.length + 1;
  }
  return text.slice(0, offset).trimEnd().length;
}

function truncateBlock(block, maxLineCount) {
  let remainingLength = findCutOffset(joinSpanTexts(block.spans), maxLineCount, getLineLength(block));
  const spans = [];
  for (const span of block.spans) {
    if (remainingLength <= 0) break;
    spans.push({ ...span, text: span.text.slice(0, remainingLength) });
    remainingLength -= span.text.length;
  }
  return { ...block, spans: [...spans, { text: '…', styles: [], href: null }] };
}

function takeLines(blocks, maxLineCount) {
  let remainingCount = maxLineCount;
  for (const [index, block] of blocks.entries()) {
    const lineCount = estimateLineCount(joinSpanTexts(block.spans), getLineLength(block));
    if (lineCount > remainingCount) {
      const partialBlocks = remainingCount > 0 ? [truncateBlock(block, remainingCount)] : [];
      return { visibleBlocks: [...blocks.slice(0, index), ...partialBlocks], isFolded: true };
    }
    remainingCount -= lineCount;
  }
  return { visibleBlocks: blocks, isFolded: false };
}

/** Returns `{visibleBlocks, isFolded}` with about the first `maxLineCount` lines of `blocks`. */
export function foldBlocks(blocks, maxLineCount) {
  const result = takeLines(blocks, maxLineCount + MIN_FOLDED_LINE_COUNT);
  return result.isFolded ? takeLines(blocks, maxLineCount) : result;
}

/**
 * Returns the `{width, aspectRatio}` of an image block, never larger than its declared size.
 * @param {{width: number | null, height: number | null}} declaredSize
 * @param {{width: number, height: number} | null} naturalSize Null until the image has loaded.
 */
export function fitImage(declaredSize, naturalSize, maxWidth) {
  const completeSize = [declaredSize, naturalSize].find((size) => size?.width && size.height);
  const aspectRatio = completeSize ? completeSize.width / completeSize.height : DEFAULT_ASPECT_RATIO;
  const width =
    declaredSize.width || (declaredSize.height ?? 0) * aspectRatio || naturalSize?.width || maxWidth;
  return { width: Math.min(width, maxWidth, MAX_IMAGE_HEIGHT * aspectRatio), aspectRatio };
}
