import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BackButton, Header, HeaderTitle, useHeaderHeight } from './Header';
import { useBottomInset, useIsLowWindow } from './layout';
import { SIZES, SPACING } from './tokens';

// Leaves room above the keyboard for the focused field's error and the button below it.
const KEYBOARD_CLEARANCE = 112;

/**
 * A scrolling screen with a header. `actions` are the header's trailing controls. `toolbarHeight` reserves
 * space for a toolbar that floats above the bottom edge and the keyboard.
 */
export function Page({
  title,
  onBack,
  actions,
  belowHeader,
  maxWidth = SIZES.pageWidth,
  toolbarHeight = 0,
  scrollViewRef,
  children,
}) {
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const paddingBottom = useBottomInset() + SPACING.xl + toolbarHeight;
  // In a low window, KEYBOARD_CLEARANCE would push the field under the header.
  const bottomOffset = useIsLowWindow() ? SPACING.md + toolbarHeight : KEYBOARD_CLEARANCE;
  return (
    <View style={styles.page}>
      <Header below={belowHeader} maxWidth={maxWidth} onHeightChange={setHeaderHeight}>
        {onBack && <BackButton onPress={onBack} />}
        <HeaderTitle title={title} />
        {actions}
      </Header>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={bottomOffset}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { maxWidth, paddingTop: headerHeight + SPACING.sm, paddingBottom }]}>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: {
    alignSelf: 'center',
    width: '100%',
    gap: SPACING.lg,
    paddingHorizontal: SIZES.gutter,
  },
});
