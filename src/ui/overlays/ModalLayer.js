import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { useColors } from '../theme';
import { createMenuTriggerProps } from '../Touchable';

/**
 * Shows `children` above the app and the keyboard. The backdrop, Escape and Android's back button call
 * `onClose`. `onDismissed` follows once `isOpen` is false and the layer has left the screen; iOS cannot
 * present another modal, a picker or the share sheet before that.
 */
export function ModalLayer({ isOpen, onClose, onDismissed, label, isDimmed = true, children }) {
  const { t } = useTranslation();
  const colors = useColors();
  const isDismissalReported = Platform.OS === 'ios';
  const reportDismissal = useEffectEvent(() => onDismissed?.());

  useEffect(() => {
    if (!isOpen && !isDismissalReported) reportDismissal();
  }, [isOpen, isDismissalReported]);

  return (
    <Modal
      visible={isOpen}
      aria-label={label ?? t('menu')}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
      onDismiss={isDismissalReported ? onDismissed : undefined}
    >
      <GestureHandlerRootView onAccessibilityEscape={onClose}>
        <Pressable
          role="button"
          aria-label={t('close')}
          onPress={onClose}
          {...createMenuTriggerProps(onClose)}
          style={[styles.backdrop, isDimmed && { backgroundColor: colors.backdrop }]}
        />
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          <View style={styles.content}>{children}</View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  // It receives the initial focus, and must not draw a focus ring around the window.
  backdrop: {
    position: 'absolute',
    inset: 0,
    cursor: 'auto',
    borderRadius: 0,
    outlineWidth: 0,
    boxShadow: 'none',
  },
  content: { flex: 1, justifyContent: 'center', pointerEvents: 'box-none' },
});
