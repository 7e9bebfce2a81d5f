/** Converts between the lines of a draft and the blocks of a MessageBody. */
import { createLine, createSpan } from './lines';

function getBlockSpans({ kind, spans, image }) {
  if (kind === 'rule') return [createSpan('———')];
  if (image?.remoteUrl) return [createSpan(image.altText || image.remoteUrl, image.remoteUrl)];
  return spans;
}

function splitBlock(block) {
  const markerTag = /\w/.test(block.listMarker ?? '') ? 'ol' : 'ul';
  const format = { quoteDepth: block.quoteDepth, listTag: block.listMarker ? markerTag : null };
  if (block.image?.partId) return [{ ...createLine([], format), image: block.image }];
  const lines = [createLine([], format)];
  for (const span of getBlockSpans(block)) {
    const texts = format.listTag ? [span.text.replaceAll('\n', ' ')] : span.text.split('\n');
    texts.forEach((text, index) => {
      if (index > 0) lines.push(createLine([], format));
      if (text) lines.at(-1).spans.push({ ...span, text });
    });
  }
  return lines;
}

export function convertBlocksToLines(blocks) {
  return blocks.flatMap((block, index) => {
    const previous = blocks[index - 1];
    const hasGap = previous?.quoteDepth === block.quoteDepth && !previous.listMarker && !block.listMarker;
    const gap = hasGap ? [createLine([], { quoteDepth: block.quoteDepth })] : [];
    return [...gap, ...splitBlock(block)];
  });
}

/** Adjacent lines form one paragraph, and a blank line ends it. */
export function convertLinesToBlocks(lines) {
  const blocks = [];
  let itemNumber = 0;
  lines.forEach(({ spans, quoteDepth, listTag }, index) => {
    itemNumber = listTag === 'ol' ? itemNumber + 1 : 0;
    if (spans.length === 0) return;
    const previous = lines[index - 1];
    const paragraph = {
      kind: 'paragraph',
      spans: [...spans],
      quoteDepth,
      listDepth: 0,
      listMarker: null,
      image: null,
    };
    if (listTag) {
      const listMarker = listTag === 'ol' ? `${itemNumber}.` : '•';
      blocks.push({ ...paragraph, kind: 'list_item', listDepth: 1, listMarker });
    } else if (previous?.spans.length > 0 && !previous.listTag && previous.quoteDepth === quoteDepth) {
      blocks.at(-1).spans.push(createSpan('\n'), ...spans);
    } else {
      blocks.push(paragraph);
    }
  });
  return blocks;
}
