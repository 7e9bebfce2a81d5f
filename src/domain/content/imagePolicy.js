const MAX_PIXEL_SIZE = 3;

/**
 * Returns 'allowed', 'ask' (blocked, with the banner) or 'never' (blocked by the user's choice for this sender).
 * @param {{isLoadedOnce: boolean, isSpam: boolean, senderPolicy?: 'always' | 'never',
 *   defaultPolicy: 'ask' | 'always'}} state
 */
export function decideImageAccess({ isLoadedOnce, isSpam, senderPolicy, defaultPolicy }) {
  if (isLoadedOnce) return 'allowed';
  if (senderPolicy === 'never') return 'never';
  return !isSpam && (senderPolicy ?? defaultPolicy) === 'always' ? 'allowed' : 'ask';
}

/** Returns true for a tracking pixel or a spacer, by its declared size. */
export function isInvisibleImage({ width, height }) {
  return [width, height].some((length) => length !== null && length <= MAX_PIXEL_SIZE);
}

/** Counts the remote images in the displayed part of `body`. */
export function countRemoteImages(body, isQuoteExpanded) {
  if (body.html !== null) return body.remoteImageUrls.length;
  const blocks = isQuoteExpanded ? [...body.blocks, ...body.quotedBlocks] : body.blocks;
  return new Set(blocks.map(({ image }) => image?.remoteUrl).filter(Boolean)).size;
}
