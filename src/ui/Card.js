import { Children } from 'react';
import { View } from 'react-native';

import { Text } from './Text';
import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

export function SectionTitle({ title, color = 'accentText' }) {
  const styles = useStyles();
  return (
    <Text variant="label" color={color} role="heading" aria-level={2} style={styles.caption}>
      {title}
    </Text>
  );
}

/** Groups rows on a surface, with a divider between each two children. */
export function Card({ title, footnote, children }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      {Boolean(title) && <SectionTitle title={title} />}
      <View style={styles.card}>
        {Children.toArray(children).map((child, index) => (
          <View key={child.key} style={index > 0 && styles.dividedRow}>
            {child}
          </View>
        ))}
      </View>
      {Boolean(footnote) && (
        <Text variant="caption" color="secondaryText" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.lg },
  card: { borderRadius: RADII.xl, backgroundColor: colors.surface, overflow: 'hidden' },
  dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
