import { Pressable, StyleSheet } from 'react-native';

import { getSenderName } from './messageLabels';
import { i18n } from '../../i18n';
import { formatTime } from '../../i18n/formats';
import { createAccessibilityActionProps } from '../../ui/accessibilityActions';
import { RADII } from '../../ui/tokens';

const t = i18n.getFixedT(null, 'conversation');

/**
 * Gives screen readers and keyboards the bubble's menu. It lies behind the content, because an accessible
 * ancestor would hide the links and tiles inside the bubble.
 */
export function MessageMenuButton({ message, listMenuItems, onOpenMenu }) {
  const label = t(message.isOutgoing ? 'bubble.outgoingLabel' : 'bubble.incomingLabel', {
    sender: getSenderName(message),
    time: formatTime(message.date),
  });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-haspopup="menu"
      {...createAccessibilityActionProps(listMenuItems)}
      onPress={onOpenMenu}
      onAccessibilityTap={onOpenMenu}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', inset: 0, borderRadius: RADII.lg, pointerEvents: 'none' },
});
