import SearchAddIcon from '@hugeicons/core-free-icons/SearchAddIcon';
import SearchMinusIcon from '@hugeicons/core-free-icons/SearchMinusIcon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { panTransform, zoomTransform } from '../../domain/content/zoom';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { ANIMATION_DURATION_MS, SPACING } from '../../ui/tokens';

const ZOOM_STEP = 2.5;
const TIMING = { duration: ANIMATION_DURATION_MS };

/** Zooms `children` with a pinch, a double tap or its buttons, and pans them with a drag. */
export function ZoomView({ children }) {
  const { t } = useTranslation('content');
  const viewport = useSharedValue({ width: 0, height: 0 });
  const transform = useSharedValue({ x: 0, y: 0, scale: 1 });
  const animatedStyle = useAnimatedStyle(() => {
    const { x, y, scale } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
      transform.set(zoomTransform(transform.get(), viewport.get(), scaleChange, { x: focalX, y: focalY }));
    }),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        transform.set(panTransform(transform.get(), viewport.get(), changeX, changeY));
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(SPACING.xl)
      .onEnd(({ x, y }) => {
        const factor = transform.get().scale > 1 ? 0 : ZOOM_STEP;
        transform.set(withTiming(zoomTransform(transform.get(), viewport.get(), factor, { x, y }), TIMING));
      }),
  );

  function zoomAtCenter(factor) {
    const size = viewport.get();
    const center = { x: size.width / 2, y: size.height / 2 };
    transform.set(withTiming(zoomTransform(transform.get(), size, factor, center), TIMING));
  }

  return (
    <View style={styles.viewport}>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          style={styles.viewport}
          onLayout={({ nativeEvent: { layout } }) =>
            viewport.set({ width: layout.width, height: layout.height })
          }
        >
          <Animated.View style={[styles.content, animatedStyle]}>{children}</Animated.View>
        </View>
      </GestureDetector>
      <FloatingSurface style={styles.controls}>
        <IconButton
          icon={SearchMinusIcon}
          label={t('preview.zoomOut')}
          onPress={() => zoomAtCenter(1 / ZOOM_STEP)}
        />
        <IconButton
          icon={SearchAddIcon}
          label={t('preview.zoomIn')}
          onPress={() => zoomAtCenter(ZOOM_STEP)}
        />
      </FloatingSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  content: { flex: 1 },
  controls: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
});
