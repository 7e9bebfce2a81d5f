import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { Fragment } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ModalLayer } from './ModalLayer';
import { Sheet } from './Sheet';
import { useModalChoice } from './useModalChoice';
import { CountBadge } from '../CountBadge';
import { useHeaderHeight } from '../Header';
import { Icon } from '../Icon';
import { useIsWideLayout } from '../layout';
import { Text } from '../Text';
import { createThemedStyles } from '../theme';
import { FLOATING_SHADOW, RADII, SIZES, SPACING } from '../tokens';
import { Touchable } from '../Touchable';

const POPOVER_WIDTH = 288;
const SEPARATOR_HEIGHT = 2 * SPACING.xs + 1;

const startsGroup = (item, index, items) => index > 0 && item.group !== items[index - 1].group;

function MenuItem({ item, onPress }) {
  const styles = useStyles();
  const { label, description, icon, leading, count, isSelected, isDestructive } = item;
  const color = isDestructive ? 'dangerText' : 'text';
  return (
    <Touchable
      role="menuitem"
      aria-label={[label, description, count].filter(Boolean).join(', ')}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[styles.item, isSelected && styles.selectedItem]}
    >
      {icon ? <Icon icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <Text color={color}>{label}</Text>
        {Boolean(description) && (
          <Text variant="preview" color="secondaryText">
            {description}
          </Text>
        )}
      </View>
      <CountBadge count={count} />
      {isSelected && <Icon icon={Tick02Icon} size={20} color="accentText" />}
    </Touchable>
  );
}

/** Centers the menu of a header's control below that control, which it would otherwise cover. */
function moveAnchorBelowHeader({ x, y }, headerHeight) {
  return y < headerHeight ? { x: x - POPOVER_WIDTH / 2, y: headerHeight } : { x, y };
}

/** Opens the popover from `anchor` toward the larger part of the window, shifted so that all items fit. */
function computePopoverPosition({ x, y }, items, { width, height }, insets) {
  const maxLeft = width - insets.right - POPOVER_WIDTH - SIZES.gutter;
  const left = Math.max(insets.left + SIZES.gutter, Math.min(x, maxLeft));
  const [edge, oppositeEdge, anchorOffset] =
    y < height / 2 ? ['top', 'bottom', y] : ['bottom', 'top', height - y];
  const endOffset = height - insets[oppositeEdge] - SIZES.gutter;
  const menuHeight =
    items.length * SIZES.control + items.filter(startsGroup).length * SEPARATOR_HEIGHT + SPACING.xl;
  const offset = Math.max(insets[edge] + SIZES.gutter, Math.min(anchorOffset, endOffset - menuHeight));
  return { left, [edge]: offset, maxHeight: endOffset - offset };
}

export function Menu({ title, subtitle, items, anchor, onFinish }) {
  const styles = useStyles();
  const windowSize = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  const [headerHeight] = useHeaderHeight();
  const { layerProps, chooseValue } = useModalChoice(onFinish);
  const list = (
    <View role="menu">
      {items.map((item, index) => (
        <Fragment key={index}>
          {startsGroup(item, index, items) && <View style={styles.separator} />}
          <MenuItem item={item} onPress={() => chooseValue(item)} />
        </Fragment>
      ))}
    </View>
  );

  if (!isWideLayout || !anchor) {
    return (
      <Sheet title={title} subtitle={subtitle} {...layerProps}>
        {list}
      </Sheet>
    );
  }
  const position = computePopoverPosition(
    moveAnchorBelowHeader(anchor, headerHeight),
    items,
    windowSize,
    insets,
  );
  return (
    <ModalLayer label={title} isDimmed={false} {...layerProps}>
      <ScrollView style={[styles.popover, position]} contentContainerStyle={styles.popoverContent}>
        {list}
      </ScrollView>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles((colors) => ({
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    borderRadius: RADII.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
    boxShadow: FLOATING_SHADOW,
  },
  popoverContent: { padding: SPACING.sm },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: SIZES.control,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.lg,
  },
  separator: {
    height: 1,
    marginVertical: SPACING.xs,
    marginHorizontal: SPACING.md,
    backgroundColor: colors.border,
  },
  selectedItem: { backgroundColor: colors.selected },
  texts: { flex: 1 },
}));
