import { ScrollView, StyleSheet, View } from 'react-native';

import { BlockImage } from './BlockImage';
import { useBubbleColors } from './bubbleColors';
import { TextSpans } from './TextSpans';
import { PREFORMATTED_LINE_LENGTH } from '../../domain/content/blockLayout';
import { MONOSPACE_STYLE } from '../../ui/monospace';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

// Deeper indentation would leave no room for the text.
const MAX_INDENT_DEPTH = 4;
const LIST_INDENT = 18;
const LIST_ITEM_GAP = 2;
const MONOSPACE_CHARACTER_WIDTH = 7.3;

/** Scrolls horizontally, so that code and text tables keep their columns. */
function PreformattedText({ color, children }) {
  const backgroundColor = useColors()[useBubbleColors().insetFill];
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      persistentScrollbar
      tabIndex={0}
      style={[styles.scroller, { backgroundColor }]}
    >
      <Text variant="caption" color={color} style={styles.preformatted}>
        {children}
      </Text>
    </ScrollView>
  );
}

function BlockBody({ block, imageProps }) {
  const { kind, spans, quoteDepth, listDepth, listMarker } = block;
  const colors = useColors();
  const bubbleColors = useBubbleColors();
  const color = quoteDepth > 0 ? bubbleColors.secondaryText : bubbleColors.text;
  if (kind === 'image') return <BlockImage image={block.image} {...imageProps} />;
  if (kind === 'rule') return <View style={[styles.rule, { backgroundColor: colors[color] }]} />;

  const text =
    kind === 'preformatted' ? (
      <PreformattedText color={color}>
        <TextSpans spans={spans} />
      </PreformattedText>
    ) : (
      <Text variant={kind === 'heading' ? 'header' : 'body'} color={color} style={styles.text}>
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
  if (depth === 0) return marginTop > 0 ? <View style={{ marginTop }}>{children}</View> : children;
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
  scroller: { flexGrow: 0, borderRadius: RADII.sm },
  preformatted: {
    ...MONOSPACE_STYLE,
    maxWidth: PREFORMATTED_LINE_LENGTH * MONOSPACE_CHARACTER_WIDTH,
    padding: SPACING.sm,
  },
  listItem: { flexDirection: 'row' },
  marker: { flexShrink: 0, minWidth: LIST_INDENT, paddingRight: SPACING.xs },
  quote: { borderLeftWidth: 2, paddingLeft: SPACING.sm },
  rule: { height: 1, opacity: 0.2 },
});
