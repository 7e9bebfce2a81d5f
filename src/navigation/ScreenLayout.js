import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

/**
 * In a browser, an unfocused screen stays rendered behind the focused one. This keeps the Tab key out of it and
 * skips its painting. Unlike `display: none`, it preserves the layout and the scroll position of its lists.
 */
export function ScreenLayout({ children }) {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return (
    <View inert={isHidden} style={[styles.screen, isHidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { contentVisibility: 'hidden' },
});
