import Tick02Icon from '@hugeicons/core-free-icons/Tick02Icon';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../ui/Icon';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { IDENTITY_COLORS } from '../../domain/identityColors';
import { i18n } from '../../i18n';

export function getColorName(color) {
  return i18n.t(`settings:colors.names.${color}`);
}

/** Selects one of the 12 palette colors. */
export function ColorPicker({ label, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {IDENTITY_COLORS.map((color) => (
        <View key={color} style={styles.cell}>
          <Touchable
            role="radio"
            aria-label={getColorName(color)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={[styles.option, color === value && { borderColor: color }]}
          >
            <View style={[styles.swatch, { backgroundColor: color }]}>
              {color === value && <Icon icon={Tick02Icon} size={18} strokeWidth={2.5} color="onAccent" />}
            </View>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    maxWidth: 380,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  cell: { width: '16.66%', alignItems: 'center' },
  option: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADII.full,
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
});
