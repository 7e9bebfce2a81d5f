import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { EdgeFade } from '../../ui/EdgeFade';
import { useBottomInset } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { SIZES, SPACING } from '../../ui/tokens';

/** Returns the height of a ConversationFooter, estimated until it is measured, and its `onHeightChange` handler. */
export function useFooterHeight(hasReplyBar) {
  const replyBarHeight = hasReplyBar ? SIZES.touchTarget + SIZES.control : 0;
  return useState(useBottomInset() + SPACING.md + replyBarHeight);
}

/** Floats above the end of the feed and moves with the keyboard, which takes the space of the safe area. */
export function ConversationFooter({ onHeightChange, children }) {
  const styles = useStyles();
  const safeAreaInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: safeAreaInset }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
      style={[styles.footer, { paddingBottom: safeAreaInset + SPACING.md }]}
    >
      <View style={styles.fade}>
        <EdgeFade edge="bottom" />
      </View>
      <View style={styles.fill} />
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SIZES.gutter,
  },
  fade: { position: 'absolute', top: 0, left: 0, right: 0, height: SPACING.md },
  // The recipient line has no background, so bubbles must not show through it.
  fill: {
    position: 'absolute',
    top: SPACING.md,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
}));
