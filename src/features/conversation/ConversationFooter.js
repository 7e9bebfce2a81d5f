import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { EdgeFade } from '../../ui/EdgeFade';
import { useBottomInset } from '../../ui/layout';
import { SIZES, SPACING } from '../../ui/tokens';

/** Returns the height of a ConversationFooter, estimated until it is measured, and its `onHeightChange` handler. */
export function useFooterHeight(hasReplyBar) {
  const replyBarHeight = hasReplyBar ? SIZES.touchTarget + SIZES.control : 0;
  return useState(useBottomInset() + SPACING.md + replyBarHeight);
}

/** Floats above the end of the feed and moves with the keyboard, which takes the space of the safe area. */
export function ConversationFooter({ onHeightChange, children }) {
  const safeAreaInset = useBottomInset();
  return (
    <KeyboardStickyView
      offset={{ opened: safeAreaInset }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && onHeightChange(layout.height)}
      style={[styles.footer, { paddingBottom: safeAreaInset + SPACING.md }]}
    >
      <EdgeFade edge="bottom" />
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingHorizontal: SIZES.gutter,
    pointerEvents: 'box-none',
  },
});
