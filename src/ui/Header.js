import ArrowLeft01Icon from '@hugeicons/core-free-icons/ArrowLeft01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EdgeFade } from './EdgeFade';
import { FloatingSurface } from './FloatingSurface';
import { IconButton } from './IconButton';
import { useTopInset } from './layout';
import { Text } from './Text';
import { MAX_CONTROL_FONT_SCALE, SIZES, SPACING } from './tokens';

/** Returns the top padding for content under a Header, and the Header's `onHeightChange` handler. */
export function useHeaderHeight() {
  return useState(useTopInset() + SIZES.control + SPACING.sm);
}

/** Floats above the screen's content. `children` is the row of controls; `below` holds tabs and banners. */
export function Header({ children, below, maxWidth, onHeightChange }) {
  const paddingTop = useTopInset();
  return (
    <View
      style={[styles.header, { paddingTop }]}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > 0 && onHeightChange(nativeEvent.layout.height)
      }
    >
      <EdgeFade edge="top" />
      <View style={[styles.controls, { maxWidth }]}>
        <View style={styles.row}>{children}</View>
        {below}
      </View>
    </View>
  );
}

export function HeaderButton(iconButtonProps) {
  return (
    <FloatingSurface>
      <IconButton {...iconButtonProps} />
    </FloatingSurface>
  );
}

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  return <HeaderButton icon={ArrowLeft01Icon} label={t('back')} onPress={onPress} />;
}

export function HeaderTitle({ title }) {
  return (
    <FloatingSurface style={styles.title}>
      <Text variant="header" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {title}
      </Text>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  controls: {
    alignSelf: 'center',
    width: '100%',
    gap: SPACING.sm,
    paddingHorizontal: SIZES.gutter,
    pointerEvents: 'box-none',
  },
  row: { flexDirection: 'row', gap: SPACING.sm, height: SIZES.control },
  title: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACING.md },
});
