import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SWIPE_ACTION_WIDTH, SwipeActions } from './SwipeActions';
import { ANIMATION_DURATION_MS } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useRuntime } from '../runtime/RuntimeContext';

const ACTIVATION_DISTANCE = 16;
const LEADING_THRESHOLD = 96;
const FULL_SWIPE_DISTANCE = 48;
const PROJECTION_SECONDS = 0.1;
const TIMING = { duration: ANIMATION_DURATION_MS };

/**
 * A Touchable with swipe actions. A right swipe past its threshold runs `leadingAction`. A left swipe reveals
 * `trailingActions`, and runs the first of them past its threshold. The actions render only while `isSwiped`,
 * which the list grants to one row at a time.
 */
export function SwipeableRow({
  leadingAction,
  trailingActions,
  isSwiped,
  onSwipeChange,
  onPress,
  ...touchableProps
}) {
  const { playImpact } = useRuntime().services.haptics;
  const offset = useSharedValue(0);
  const isPastThreshold = useSharedValue(false);
  const isMoving = useSharedValue(false);
  const openWidth = trailingActions.length * SWIPE_ACTION_WIDTH;
  const maxOffset = leadingAction ? Infinity : 0;
  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  // This also resets a cell that FlashList recycles for another conversation.
  useEffect(() => {
    if (!isSwiped) offset.set(0);
  }, [isSwiped, offset]);

  function animateOffset(targetOffset) {
    offset.set(
      withTiming(targetOffset, TIMING, (isFinished) => {
        isMoving.set(false);
        if (isFinished && targetOffset === 0) scheduleOnRN(onSwipeChange, false);
      }),
    );
  }

  function finishSwipe(endOffset, velocity, isTriggered) {
    const staysOpen =
      !isTriggered && endOffset < 0 && endOffset + velocity * PROJECTION_SECONDS < -SWIPE_ACTION_WIDTH;
    animateOffset(staysOpen ? -openWidth : 0);
    if (isTriggered) (endOffset > 0 ? leadingAction : trailingActions[0]).onPress();
  }

  const swipeGesture = Gesture.Pan()
    .enabled(trailingActions.length > 0)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onStart(() => scheduleOnRN(onSwipeChange, true))
    .onChange(({ changeX }) => {
      const nextOffset = Math.min(offset.get() + changeX, maxOffset);
      const isPast = nextOffset > LEADING_THRESHOLD || nextOffset < -openWidth - FULL_SWIPE_DISTANCE;
      if (isPast !== isPastThreshold.get()) scheduleOnRN(playImpact);
      offset.set(nextOffset);
      isPastThreshold.set(isPast);
      isMoving.set(true);
    })
    .onEnd(({ velocityX }, isSuccess) => {
      scheduleOnRN(finishSwipe, offset.get(), velocityX, isSuccess && isPastThreshold.get());
      isPastThreshold.set(false);
    });

  function handlePress(event) {
    // In a browser, releasing the mouse after a swipe also is a click.
    if (isMoving.get()) return;
    if (offset.get() === 0) onPress(event);
    else animateOffset(0);
  }

  function runAction(action) {
    animateOffset(0);
    action.onPress();
  }

  const actionProps = { offset, isPastThreshold, onRunAction: runAction };
  return (
    <View style={styles.container}>
      {isSwiped && leadingAction && (
        <SwipeActions edge="leading" actions={[leadingAction]} {...actionProps} />
      )}
      {isSwiped && <SwipeActions edge="trailing" actions={trailingActions} {...actionProps} />}
      <GestureDetector gesture={swipeGesture} touchAction="pan-y">
        <Animated.View style={rowStyle}>
          <Touchable onPress={handlePress} {...touchableProps} />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
