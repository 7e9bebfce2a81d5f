import { useCallback } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../ui/tokens';

const ACTIVATION_DISTANCE = 16;
const STEP_DISTANCE = 70;
const PROJECTION_SECONDS = 0.15;
const ENTRY_OFFSET = 56;
const FADE_DISTANCE = 320;
// On the web, releasing the mouse after a swipe also presses the control under it.
const PRESS_SUPPRESSION_MS = 100;
const TIMING = { duration: ANIMATION_DURATION_MS };

/**
 * Calls `onStep` with 1 or -1 after a horizontal swipe. `stepPeriod` does the same for a button, and
 * `guardPress` wraps the press handlers inside the swiped view.
 */
export function usePeriodSwipe(onStep) {
  const offset = useSharedValue(0);
  const isSwiping = useSharedValue(false);

  function stepPeriod(direction) {
    onStep(direction);
    offset.set(withSequence(withTiming(direction * ENTRY_OFFSET, { duration: 0 }), withTiming(0, TIMING)));
  }

  function finishSwipe(distance) {
    setTimeout(() => isSwiping.set(false), PRESS_SUPPRESSION_MS);
    if (Math.abs(distance) > STEP_DISTANCE) stepPeriod(-Math.sign(distance));
    else offset.set(withTiming(0, TIMING));
  }

  const gesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => isSwiping.set(true))
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) =>
      scheduleOnRN(finishSwipe, isCompleted ? translationX + velocityX * PROJECTION_SECONDS : 0),
    );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [{ translateX: offset.get() }],
  }));
  const guardPress = useCallback(
    (onPress) => (value) => {
      if (!isSwiping.get()) onPress(value);
    },
    [isSwiping],
  );

  return { gesture, animatedStyle, stepPeriod, guardPress };
}
