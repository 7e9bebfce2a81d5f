import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useSetting } from './RuntimeContext';
import { TabBarOverlapContext, useIsWideLayout } from '../../ui/layout';

const MIN_LIST_WIDTH = 320;
const MIN_DETAIL_WIDTH = 360;
const HANDLE_WIDTH = 24;
const ACCESSIBILITY_STEPS = { increment: 40, decrement: -40 };

/** Returns the remembered width of the list pane plus `offset`, limited to what the window allows. */
export function useListPaneWidth(offset = 0) {
  const [storedWidth] = useSetting('listPaneWidth');
  const maxWidth = useWindowDimensions().width - MIN_DETAIL_WIDTH;
  return Math.round(Math.max(MIN_LIST_WIDTH, Math.min(Math.min(storedWidth, maxWidth) + offset, maxWidth)));
}

/** Shows `list`, and in a wide layout also `detail` beside it. The list stays mounted across that change. */
export function SplitView({ list, detail }) {
  const { t } = useTranslation();
  const isWideLayout = useIsWideLayout();
  const [, setStoredWidth] = useSetting('listPaneWidth');
  const [dragOffset, setDragOffset] = useState(0);
  const width = useListPaneWidth(dragOffset);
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
      <View style={isWideLayout ? { width } : styles.pane}>{list}</View>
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
              aria-valuenow={width}
              accessibilityActions={Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }))}
              onAccessibilityAction={({ nativeEvent }) =>
                setStoredWidth(width + ACCESSIBILITY_STEPS[nativeEvent.actionName])
              }
              style={[styles.handle, { left: width - HANDLE_WIDTH / 2 }]}
            />
          </GestureDetector>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    cursor: Platform.select({ web: 'col-resize' }),
  },
});
