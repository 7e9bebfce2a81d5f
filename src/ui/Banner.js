import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Icon } from './Icon';
import { useHasLargeText } from './layout';
import { Text } from './Text';
import { useColors } from './theme';
import { RADII, SIZES, SPACING } from './tokens';

const MAX_INLINE_MESSAGE_LENGTH = 60;
const TONES = {
  info: { fill: 'surface', content: 'secondaryText' },
  warning: { fill: 'warningSurface', content: 'warningText' },
  danger: { fill: 'dangerSurface', content: 'dangerText' },
};

/** A status line. `action` is `{label, onPress}`; `progress` from 0 to 1 fills the background. */
export function Banner({ icon, title, message, tone = 'info', action, progress }) {
  const colors = useColors();
  const isActionStacked = useHasLargeText() || message?.length > MAX_INLINE_MESSAGE_LENGTH;
  const { fill, content } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[fill] }]}
    >
      {progress !== undefined && (
        <View style={[styles.progress, { width: `${100 * progress}%`, backgroundColor: colors.selected }]} />
      )}
      <Icon icon={icon} size={18} color={content} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text variant="subtitle" color={tone === 'info' ? 'text' : content}>
            {title}
          </Text>
          {Boolean(message) && (
            <Text
              variant="preview"
              color={tone === 'info' ? content : 'text'}
              // A message without a space is an address, which must not break inside a word.
              numberOfLines={/\s/.test(message) ? undefined : 1}
              ellipsizeMode="middle"
            >
              {message}
            </Text>
          )}
          {action && isActionStacked && (
            <Button variant="plain" isCompact style={styles.stackedAction} {...action} />
          )}
        </View>
        {action && !isActionStacked && <Button variant="plain" isCompact style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.xl,
    overflow: 'hidden',
  },
  progress: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  // The action moves to a line of its own when it would leave the texts less than their basis.
  content: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  texts: { flexGrow: 1, flexShrink: 1, flexBasis: 128, paddingHorizontal: SPACING.md, paddingVertical: 10 },
  action: { paddingLeft: SPACING.md },
  stackedAction: {
    alignSelf: 'flex-start',
    paddingHorizontal: SPACING.md,
    marginLeft: -SPACING.md,
    marginBottom: -SPACING.sm,
  },
});
