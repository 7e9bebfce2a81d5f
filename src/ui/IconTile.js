import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { useColors } from './theme';

/** An icon on a rounded square. `color` and `fill` are keys of the palette. */
export function IconTile({ icon, size = 36, color = 'accentText', fill = 'selected' }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size / 3, backgroundColor: colors[fill] },
      ]}
    >
      <Icon icon={icon} size={Math.round(size * 0.54)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
