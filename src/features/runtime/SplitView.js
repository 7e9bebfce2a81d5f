import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSetting } from './RuntimeContext';
import { EdgeFade } from '../../ui/EdgeFade';
import { TabBarOverlapContext, useBottomInset, useIsWideLayout } from '../../ui/layout';
import { createThemedStyles } from '../../ui/theme';
import { RADII } from '../../ui/tokens';

const MIN_LIST_WIDTH = 320;
const MIN_DETAIL_WIDTH = 360;
// In a browser, the handle must not cover the list's scroll bar.
const HANDLE_BOUNDS = Platform.select({ web: { width: 12 }, default: { width: 24, marginLeft: -12 } });
const STEP_WIDTH = 40;
const ACCESSIBILITY_STEPS = { increment: STEP_WIDTH, decrement: -STEP_WIDTH };
const KEY_STEPS = { ArrowRight: STEP_WIDTH, ArrowLeft: -STEP_WIDTH };

function useMaxListWidth() {
  return useWindowDimensions().width - MIN_DETAIL_WIDTH;
}

/** Returns the remembered width of the list pane plus `offset`, limited to what the window allows. */
export function useListPaneWidth(offset = 0) {
  const [storedWidth] = useSetting('listPaneWidth');
  const maxWidth = useMaxListWidth();
  const clampWidth = (width) => Math.max(MIN_LIST_WIDTH, Math.min(width, maxWidth));
  return Math.round(clampWidth(clampWidth(storedWidth) + offset));
}

/** Shows `list`, and in a wide layout also `detail` beside it. The list stays mounted across that change. */
export function SplitView({ list, detail }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const bottomInset = useBottomInset();
  const [, setStoredWidth] = useSetting('listPaneWidth');
  const [dragOffset, setDragOffset] = useState(0);
  const width = useListPaneWidth(dragOffset);
  const maxWidth = useMaxListWidth();
  const [isHovered, setIsHovered] = useState(false);
  const resizeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .onUpdate(({ translationX }) => setDragOffset(translationX))
    .onEnd(() => {
      setStoredWidth(width);
      setDragOffset(0);
    });

  return (
    <View style={styles.container}>
      <View style={isWideLayout ? { width } : styles.pane}>
        {list}
        {isWideLayout && (
          <View style={[styles.bottomFade, { height: bottomInset }]}>
            <EdgeFade edge="bottom" />
          </View>
        )}
      </View>
      {isWideLayout && (
        <>
          <View style={styles.pane}>
            <TabBarOverlapContext value={false}>{detail}</TabBarOverlapContext>
          </View>
          <GestureDetector gesture={resizeGesture}>
            <View
              accessible
              // role="slider" lacks the trait that lets VoiceOver change the value.
              accessibilityRole="adjustable"
              aria-label={t('listWidth')}
              aria-valuemin={MIN_LIST_WIDTH}
              aria-valuemax={maxWidth}
              aria-valuenow={width}
              accessibilityActions={Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }))}
              onAccessibilityAction={({ nativeEvent }) =>
                setStoredWidth(width + ACCESSIBILITY_STEPS[nativeEvent.actionName])
              }
              tabIndex={0}
              onKeyDown={({ key }) => key in KEY_STEPS && setStoredWidth(width + KEY_STEPS[key])}
              onPointerEnter={() => setIsHovered(true)}
              onPointerLeave={() => setIsHovered(false)}
              style={[styles.handle, { left: width }]}
            >
              {(isHovered || dragOffset !== 0) && <View style={styles.indicator} />}
            </View>
          </GestureDetector>
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  // In a narrow layout the tab bar draws this fade.
  bottomFade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    ...HANDLE_BOUNDS,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: Platform.select({ web: 'col-resize' }),
  },
  indicator: { width: 4, height: 56, borderRadius: RADII.full, backgroundColor: colors.accentText },
}));
