import { useRecyclingState } from '@shopify/flash-list';
import { useMemo } from 'react';
import { View } from 'react-native';

import { ContentBlock } from './ContentBlock';
import { TextAction } from './TextAction';
import { foldBlocks } from '../../domain/content/blockLayout';
import { i18n } from '../../i18n';

const t = i18n.getFixedT(null, 'content');

const FOLDED_LINE_COUNT = 20;
// Mounting all of a very long text, such as a pasted log, would block the UI thread.
const EXPANSION_LINE_COUNT = 600;

/** Native text that folds behind "Show more" when it is long. */
export function BlockList({ blocks, isInitiallyExpanded, ...imageProps }) {
  const initialLineCount = isInitiallyExpanded ? EXPANSION_LINE_COUNT : FOLDED_LINE_COUNT;
  const [lineCount, setLineCount] = useRecyclingState(initialLineCount, [imageProps.messageId]);
  const { visibleBlocks, isFolded } = useMemo(() => foldBlocks(blocks, lineCount), [blocks, lineCount]);
  return (
    <View>
      {visibleBlocks.map((block, index) => (
        <ContentBlock key={index} block={block} previousBlock={blocks[index - 1]} imageProps={imageProps} />
      ))}
      {isFolded && (
        <TextAction label={t('showMore')} onPress={() => setLineCount(lineCount + EXPANSION_LINE_COUNT)} />
      )}
    </View>
  );
}
