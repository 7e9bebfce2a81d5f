import { HugeiconsIcon } from '@hugeicons/react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';

/** `color` is a key of the palette. Without `label`, screen readers skip the icon. */
export const Icon = memo(function Icon({ icon, size = 22, color = 'text', strokeWidth = 1.5, label }) {
  const colors = useColors();
  const accessibilityProps = label
    ? { accessible: true, role: 'img', 'aria-label': label }
    : { 'aria-hidden': true };
  return (
    <View {...accessibilityProps}>
      <HugeiconsIcon icon={icon} size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  );
});
