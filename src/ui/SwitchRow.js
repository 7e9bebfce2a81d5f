import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { CardRow } from './CardRow';
import { createThemedStyles } from './theme';
import { ANIMATION_DURATION_MS, RADII } from './tokens';

const THUMB_TRAVEL = 20;

/** A CardRow that toggles `isOn` as a whole. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: ANIMATION_DURATION_MS }) }],
  }));
  const indicator = (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
  return (
    <CardRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { width: 50, padding: 3, borderRadius: RADII.full, backgroundColor: `${colors.secondaryText}80` },
  activeTrack: { backgroundColor: colors.accentFill },
  thumb: { width: 24, height: 24, borderRadius: RADII.full, backgroundColor: colors.onAccent },
}));
