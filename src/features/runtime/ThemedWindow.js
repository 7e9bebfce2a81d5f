import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OverlayHost } from '../../ui/overlays/OverlayHost';
import { ColorSchemeContext } from '../../ui/theme';
import { PALETTES } from '../../ui/tokens';

export function ThemedWindow({ services, appearance = 'system', children }) {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = appearance === 'system' ? systemColorScheme : appearance;
  const backgroundColor = PALETTES[colorScheme].background;
  useEffect(() => void services.setWindowColor?.(backgroundColor), [backgroundColor, services]);
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <SafeAreaView edges={['left', 'right']} style={[styles.window, { backgroundColor }]}>
        {children}
        <OverlayHost />
      </SafeAreaView>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});
