import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../ui/IconTile';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const MAX_FORM_WIDTH = 520;
const ScrollViewRefContext = createContext(null);

/** A stack screen whose fields keep a readable width on a tablet. */
export function FormPage({ title, children }) {
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  return (
    <Page title={title} onBack={navigation.goBack} maxWidth={MAX_FORM_WIDTH} scrollViewRef={scrollViewRef}>
      <View style={styles.section}>
        <ScrollViewRefContext value={scrollViewRef}>{children}</ScrollViewRefContext>
      </View>
    </Page>
  );
}

/** A child of FormPage that the page scrolls to when it appears. */
export function AutoScrollSection({ children }) {
  const scrollViewRef = useContext(ScrollViewRefContext);
  const hasScrolledRef = useRef(false);

  function scrollToSection({ nativeEvent }) {
    if (!hasScrolledRef.current) scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y });
    hasScrolledRef.current = true;
  }

  return (
    <View style={styles.section} onLayout={scrollToSection}>
      {children}
    </View>
  );
}

/** Starts with `icon` or the `illustration` element. */
export function FormIntroduction({ icon, illustration, title, message }) {
  return (
    <View style={styles.introduction}>
      <View style={styles.illustration}>{illustration ?? <IconTile icon={icon} size={56} />}</View>
      <Text variant="dialogTitle" role="heading" aria-level={2} style={styles.text}>
        {title}
      </Text>
      <Text color="secondaryText" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.lg },
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.md },
  illustration: { marginBottom: SPACING.sm },
  text: { alignSelf: 'stretch', textAlign: 'center' },
});
