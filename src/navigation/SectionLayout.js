import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, inactive sections stay rendered behind the active one, where the Tab key would reach them. */
export function SectionLayout({ children }) {
  const isInert = !useIsFocused() && Platform.OS === 'web';
  return (
    <View inert={isInert} style={styles.section}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
});
