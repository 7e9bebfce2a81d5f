import ArrowRight01Icon from '@hugeicons/core-free-icons/ArrowRight01Icon';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { useHasLargeText } from './layout';
import { Text } from './Text';
import { SIZES, SPACING } from './tokens';
import { Touchable } from './Touchable';

const DESTRUCTIVE_TILE = { color: 'dangerText', fill: 'dangerSurface' };

/**
 * A row of a Card. It starts with `icon` or the `leading` element. With `onPress` it ends in a chevron,
 * unless `trailing` replaces that (null shows nothing).
 */
export function CardRow({
  icon,
  leading,
  title,
  titleLineCount,
  subtitle,
  subtitleLineCount,
  subtitleColor = 'secondaryText',
  value,
  onPress,
  isDestructive,
  trailing = onPress && !isDestructive && <Icon icon={ArrowRight01Icon} size={18} color="secondaryText" />,
  ...containerProps
}) {
  const Container = onPress ? Touchable : View;
  const hasLargeText = useHasLargeText();
  const valueText = value !== undefined && (
    <Text variant="preview" color="secondaryText" numberOfLines={2} style={!hasLargeText && styles.value}>
      {value}
    </Text>
  );
  return (
    <Container onPress={onPress} style={styles.row} {...containerProps}>
      {icon ? !hasLargeText && <IconTile icon={icon} {...(isDestructive && DESTRUCTIVE_TILE)} /> : leading}
      <View style={styles.texts}>
        <Text color={isDestructive ? 'dangerText' : 'text'} numberOfLines={titleLineCount}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="preview" color={subtitleColor} numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {hasLargeText && valueText}
      </View>
      {!hasLargeText && valueText}
      {trailing}
    </Container>
  );
}

/** The `trailing` button of a CardRow. Its icon aligns with the chevrons of other rows. */
export function CardRowButton(buttonProps) {
  return <IconButton size={SIZES.touchTarget} iconSize={20} style={styles.button} {...buttonProps} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
  },
  button: { marginVertical: -SPACING.xs, marginRight: -13 },
  texts: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
