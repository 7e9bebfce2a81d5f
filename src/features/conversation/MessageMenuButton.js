import { useDeferredValue, useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';

import { getSenderName } from './messageLabels';
import { useMessageMenu } from './useMessageMenu';
import { formatTime } from '../../i18n/formats';
import { RADII } from '../../ui/tokens';

function MenuButton({ ref, message, body, identityAddresses, outboxItem }) {
  const { t } = useTranslation('conversation');
  const { items, openMenu } = useMessageMenu(message, body, identityAddresses, outboxItem);
  useImperativeHandle(ref, () => ({ openMenu }));
  const label = t(message.isOutgoing ? 'bubble.outgoingLabel' : 'bubble.incomingLabel', {
    sender: getSenderName(message),
    time: formatTime(message.date),
  });
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-haspopup="menu"
      accessibilityActions={items.map((item) => ({ name: item.label, label: item.label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        items.find((item) => item.label === nativeEvent.actionName)?.onPress()
      }
      onPress={openMenu}
      onAccessibilityTap={openMenu}
      style={styles.button}
    />
  );
}

/**
 * Gives screen readers and keyboards the bubble's menu, and `ref` its `openMenu`. It lies behind the content,
 * because an accessible ancestor would hide the links and tiles inside the bubble.
 */
export function MessageMenuButton(props) {
  // The button is invisible, so it need not delay the bubble's first paint.
  return useDeferredValue(true, false) && <MenuButton {...props} />;
}

const styles = StyleSheet.create({
  button: { position: 'absolute', inset: 0, borderRadius: RADII.lg, pointerEvents: 'none' },
});
