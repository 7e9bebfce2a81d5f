import ReplyIcon from '@hugeicons/core-free-icons/ReplyIcon';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Icon } from '../../ui/Icon';
import { createThemedStyles } from '../../ui/theme';
import { ANIMATION_DURATION_MS, RADII, SPACING } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

const ACTIVATION_DISTANCE = 12;
const REPLY_DISTANCE = 56;
const MAX_DISTANCE = 80;

function ReplyIndicator({ distance }) {
  const styles = useStyles();
  const animatedStyle = useAnimatedStyle(() => {
    const progress = Math.min(distance.get() / REPLY_DISTANCE, 1);
    return { opacity: progress, transform: [{ scale: progress }] };
  });
  return (
    <View style={styles.indicatorTrack}>
      <Animated.View style={[styles.indicator, animatedStyle]}>
        <Icon icon={ReplyIcon} size={20} color="accentText" />
      </Animated.View>
    </View>
  );
}

/** Calls `onReply` after a swipe to the left. The other direction belongs to the system's back gesture. */
export function SwipeToReply({ onReply, style, children }) {
  const { playImpact } = useRuntime().services.haptics;
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const distance = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -distance.get() }] }));
  const gesture = Gesture.Pan()
    .enabled(Boolean(onReply))
    .activeOffsetX(-ACTIVATION_DISTANCE)
    .failOffsetX(ACTIVATION_DISTANCE)
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onTouchesDown(({ pointerType }, stateManager) => {
      // Dragging with a mouse selects text.
      if (pointerType === PointerType.MOUSE) stateManager.fail();
    })
    .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
    .onUpdate(({ translationX }) => {
      if (distance.get() < REPLY_DISTANCE && -translationX >= REPLY_DISTANCE) scheduleOnRN(playImpact);
      distance.set(Math.min(Math.max(-translationX, 0), MAX_DISTANCE));
    })
    .onEnd((_event, isCompleted) => {
      if (isCompleted && distance.get() >= REPLY_DISTANCE) scheduleOnRN(onReply);
      distance.set(withTiming(0, { duration: ANIMATION_DURATION_MS }));
    });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y" userSelect="auto">
      <View collapsable={false}>
        {hasBeenSwiped && <ReplyIndicator distance={distance} />}
        <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  indicatorTrack: { position: 'absolute', top: 0, bottom: 0, right: SPACING.xs, justifyContent: 'center' },
  indicator: { padding: SPACING.sm, borderRadius: RADII.full, backgroundColor: colors.selected },
}));
