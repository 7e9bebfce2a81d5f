import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../../ui/Text';
import { TYPOGRAPHY } from '../../ui/tokens';
import { useRuntime } from '../runtime/RuntimeContext';

const LETTER_HEIGHT = TYPOGRAPHY.metadata.lineHeight + 3;
const ACCESSIBILITY_STEPS = { increment: 1, decrement: -1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

/** The letters at the edge of a list. Touching or dragging over them calls `onSelect` with an index of `letters`. */
export function SectionIndex({ letters, top, bottom, onSelect }) {
  const { t } = useTranslation('contacts');
  const { haptics } = useRuntime().services;
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const [selectedIndex, setSelectedIndex] = useState(0);

  // With several alphabets or a low window, only every nth letter is printed. Dragging still reaches all.
  const stride = Math.max(1, Math.ceil((letters.length * LETTER_HEIGHT) / availableHeight));
  const printedLetters = letters.filter((_, index) => index % stride === 0);
  const clampIndex = (index) => Math.max(0, Math.min(index, letters.length - 1));
  const findIndex = ({ y }) =>
    clampIndex(Math.floor((y * letters.length) / (printedLetters.length * LETTER_HEIGHT)));

  function selectIndex(index) {
    setSelectedIndex(index);
    haptics.playImpact();
    onSelect(index);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => selectIndex(findIndex(event)))
    .onUpdate((event) => findIndex(event) !== selectedIndex && selectIndex(findIndex(event)));

  return (
    <View
      style={[styles.track, { top, bottom }]}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height || Infinity)}
    >
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // role="slider" lacks the trait that lets VoiceOver change the value.
          accessibilityRole="adjustable"
          aria-label={t('sectionIndex')}
          aria-valuemin={0}
          aria-valuemax={letters.length - 1}
          aria-valuenow={clampIndex(selectedIndex)}
          aria-valuetext={letters[clampIndex(selectedIndex)]}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={({ nativeEvent }) =>
            selectIndex(clampIndex(selectedIndex + ACCESSIBILITY_STEPS[nativeEvent.actionName]))
          }
          style={styles.letters}
        >
          {printedLetters.map((letter) => (
            <Text
              key={letter}
              variant="metadata"
              color="accentText"
              allowFontScaling={false}
              style={styles.letter}
            >
              {letter}
            </Text>
          ))}
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { position: 'absolute', right: 0, justifyContent: 'center', pointerEvents: 'box-none' },
  letters: { width: 44, paddingLeft: 14, cursor: 'pointer' },
  letter: { lineHeight: LETTER_HEIGHT, fontWeight: '600', textAlign: 'center' },
});
