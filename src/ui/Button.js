import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { fill: 'accentFill', content: 'onAccent' },
  secondary: { fill: 'selected', content: 'accentText' },
  danger: { fill: 'dangerFill', content: 'onAccent' },
  dangerSecondary: { fill: 'dangerSurface', content: 'dangerText' },
  dangerPlain: { fill: null, content: 'dangerText' },
  plain: { fill: null, content: 'accentText' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isBusy,
  maxFontSizeMultiplier,
  onPress,
  style,
  ...touchableProps
}) {
  const colors = useColors();
  const { fill, content } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[content]} />}
      {!isBusy && icon && <Icon icon={icon} size={isCompact ? 18 : 20} color={content} />}
      <Text
        variant={isCompact ? 'subtitle' : 'title'}
        color={content}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: 52,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.full,
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  label: { flexShrink: 1, textAlign: 'center' },
});
