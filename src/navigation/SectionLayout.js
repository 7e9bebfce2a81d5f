import { useNavigationState } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/** In a browser, inactive sections stay rendered behind the active one, where the Tab key would reach them. */
export function SectionLayout({ route, children }) {
  const isInert = useNavigationState(
    ({ routes, index }) => Platform.OS === 'web' && routes[index].name !== route.name,
  );
  return (
    <View inert={isInert} style={styles.section}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1 },
});
