import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { useColors } from '../../ui/theme';
import { ANIMATION_DURATION_MS, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export const SWIPE_ACTION_WIDTH = 70;

const BUTTON_MARGIN = 2;

function getTone({ isDestructive }, isPrimary) {
  if (isDestructive) return { fill: 'dangerFill', content: 'onAccent' };
  return isPrimary
    ? { fill: 'accentFill', content: 'onAccent' }
    : { fill: 'warningSurface', content: 'warningText' };
}

/** Past the threshold, the primary button takes the width of the others. */
function SwipeButton({ action, isPrimary, isPastThreshold, onPress }) {
  const { t } = useTranslation('list');
  const colors = useColors();
  const { fill, content } = getTone(action, isPrimary);
  const weight = useDerivedValue(() =>
    withTiming(isPrimary || !isPastThreshold.get() ? 1 : 0, { duration: ANIMATION_DURATION_MS }),
  );
  const slotStyle = useAnimatedStyle(() => ({ flexGrow: weight.get(), opacity: weight.get() }));
  return (
    <Animated.View style={[styles.slot, slotStyle]}>
      <Touchable
        aria-label={action.label}
        onPress={onPress}
        style={[styles.button, { backgroundColor: colors[fill] }]}
      >
        <Icon icon={action.icon} color={content} />
        <Text
          variant="metadata"
          color={content}
          numberOfLines={1}
          allowFontScaling={false}
          style={styles.label}
        >
          {t(`swipe.${action.name}`)}
        </Text>
      </Touchable>
    </Animated.View>
  );
}

/** The buttons that fill the width which a SwipeableRow uncovers at its 'leading' or 'trailing' edge. */
export function SwipeActions({ edge, actions, offset, isPastThreshold, onRunAction }) {
  const direction = edge === 'leading' ? 1 : -1;
  const widthStyle = useAnimatedStyle(() => ({ width: Math.max(0, direction * offset.get()) }));
  return (
    <Animated.View style={[styles.actions, styles[edge], widthStyle]}>
      {actions.map((action, index) => (
        <SwipeButton
          key={index}
          action={action}
          isPrimary={index === 0}
          isPastThreshold={isPastThreshold}
          onPress={() => onRunAction(action)}
        />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: { position: 'absolute', top: SPACING.xs, bottom: SPACING.xs, overflow: 'hidden' },
  leading: { left: SPACING.sm, flexDirection: 'row' },
  trailing: { right: SPACING.sm, flexDirection: 'row-reverse' },
  slot: { flexBasis: 0, overflow: 'hidden' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginHorizontal: BUTTON_MARGIN,
    borderRadius: 20,
    overflow: 'hidden',
  },
  label: { minWidth: SWIPE_ACTION_WIDTH - 2 * BUTTON_MARGIN, textAlign: 'center', fontWeight: '600' },
});
