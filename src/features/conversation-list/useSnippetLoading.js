import { useCallback, useState } from 'react';

import { useBodyLoading } from '../runtime/useBodyLoading';

// The range advances by whole blocks, so that scrolling sends few requests and rarely renders the list.
const BLOCK_SIZE = 20;
const VIEWABILITY_CONFIG = { minimumViewTime: 100, itemVisiblePercentThreshold: 1 };

/** Loads the missing snippets of the rows in and near the viewport. Returns props for the FlashList. */
export function useSnippetLoading(rows = []) {
  const [startIndex, setStartIndex] = useState(0);
  const [endIndex, setEndIndex] = useState(2 * BLOCK_SIZE);

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const blockIndexes = viewableItems.map(({ index }) => Math.floor(index / BLOCK_SIZE));
    if (blockIndexes.length === 0) return;
    setStartIndex(Math.min(...blockIndexes) * BLOCK_SIZE);
    setEndIndex((Math.max(...blockIndexes) + 2) * BLOCK_SIZE);
  }, []);

  useBodyLoading(
    rows
      .slice(startIndex, endIndex)
      .filter(({ hasBody }) => !hasBody)
      .map(({ messageId }) => messageId),
  );
  return { onViewableItemsChanged, viewabilityConfig: VIEWABILITY_CONFIG };
}
