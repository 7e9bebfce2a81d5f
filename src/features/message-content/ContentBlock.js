import { StyleSheet, View } from 'react-native';

import { BlockImage } from './BlockImage';
import { useBubbleColors } from './bubbleColors';
import { TextSpans } from './TextSpans';
import { MONOSPACE_STYLE } from '../../ui/monospace';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { SPACING } from '../../ui/tokens';

// Deeper indentation would leave no room for the text.
const MAX_INDENT_DEPTH = 4;
const LIST_INDENT = 18;
const LIST_ITEM_GAP = 2;
const TEXT_VARIANTS = { heading: 'header', preformatted: 'caption' };

function BlockBody({ block, imageProps }) {
  const { kind, spans, quoteDepth, listDepth, listMarker } = block;
  const colors = useColors();
  const bubbleColors = useBubbleColors();
  const color = quoteDepth > 0 ? bubbleColors.secondaryText : bubbleColors.text;
  if (kind === 'image') return <BlockImage image={block.image} {...imageProps} />;
  if (kind === 'rule') return <View style={[styles.rule, { backgroundColor: colors[color] }]} />;

  const text = (
    <Text
      variant={TEXT_VARIANTS[kind]}
      color={color}
      style={[styles.text, kind === 'preformatted' && MONOSPACE_STYLE]}
    >
      <TextSpans spans={spans} />
    </Text>
  );
  if (listDepth === 0 && listMarker === null) return text;
  const paddingLeft = Math.min(Math.max(listDepth - 1, 0), MAX_INDENT_DEPTH) * LIST_INDENT;
  return (
    <View style={[styles.listItem, { paddingLeft }]}>
      <Text color={color} style={styles.marker}>
        {listMarker}
      </Text>
      {text}
    </View>
  );
}

/** Draws a bar for each level from `depth` on. The bars that the previous block also has run through the gap. */
function QuoteBars({ depth, sharedDepth, gap, children }) {
  const borderColor = `${useColors()[useBubbleColors().accent]}80`;
  const marginTop = sharedDepth === 0 ? gap : 0;
  if (depth === 0) return <View style={{ marginTop }}>{children}</View>;
  return (
    <View style={[styles.quote, { marginTop, borderColor }]}>
      <QuoteBars depth={depth - 1} sharedDepth={sharedDepth - 1} gap={gap}>
        {children}
      </QuoteBars>
    </View>
  );
}

function getGap(block, previousBlock) {
  if (!previousBlock) return 0;
  return block.kind === 'list_item' && previousBlock.kind === 'list_item' ? LIST_ITEM_GAP : SPACING.sm;
}

export function ContentBlock({ block, previousBlock, imageProps }) {
  const depth = Math.min(block.quoteDepth, MAX_INDENT_DEPTH);
  const sharedDepth = Math.min(depth, previousBlock?.quoteDepth ?? 0);
  return (
    <QuoteBars depth={depth} sharedDepth={sharedDepth} gap={getGap(block, previousBlock)}>
      <BlockBody block={block} imageProps={imageProps} />
    </QuoteBars>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, minWidth: 0 },
  listItem: { flexDirection: 'row' },
  marker: { flexShrink: 0, minWidth: LIST_INDENT, paddingRight: SPACING.xs },
  quote: { borderLeftWidth: 2, paddingLeft: SPACING.sm },
  rule: { height: 1, opacity: 0.2 },
});
