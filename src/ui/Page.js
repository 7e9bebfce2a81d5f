import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { BackButton, Header, HeaderTitle, useHeaderHeight } from './Header';
import { useBottomInset } from './layout';
import { SIZES, SPACING } from './tokens';

// Leaves room above the keyboard for the focused field's error and the button below it.
const KEYBOARD_CLEARANCE = 112;

/** A scrolling screen with a header. `actions` are the header's trailing controls. */
export function Page({ title, onBack, actions, belowHeader, scrollViewRef, children }) {
  const [headerHeight, setHeaderHeight] = useHeaderHeight();
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <View style={styles.page}>
      <Header below={belowHeader} maxWidth={SIZES.pageWidth} onHeightChange={setHeaderHeight}>
        {onBack && <BackButton onPress={onBack} />}
        <HeaderTitle title={title} />
        {actions}
      </Header>
      <KeyboardAwareScrollView
        ref={scrollViewRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
      >
        <View style={[styles.content, { paddingTop: headerHeight + SPACING.sm, paddingBottom }]}>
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
    maxWidth: SIZES.pageWidth,
    gap: SPACING.lg,
    paddingHorizontal: SIZES.gutter,
  },
});
