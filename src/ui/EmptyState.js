import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { SPACING } from './tokens';
import { describeError } from '../i18n/describeError';

/**
 * Starts with `icon` or the `illustration` element. `action` is `{label, onPress}`. It scrolls when it exceeds
 * the height of its parent, as in landscape or with large text.
 */
export function EmptyState({ icon, illustration, title, message, action }) {
  return (
    <ScrollView
      contentContainerStyle={styles.container}
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
    >
      {illustration ?? <IconTile icon={icon} size={72} />}
      <View style={styles.texts}>
        <Text variant="dialogTitle" role="heading" aria-level={2} style={styles.centered}>
          {title}
        </Text>
        <Text color="secondaryText" style={styles.centered}>
          {message}
        </Text>
      </View>
      {action && <Button variant="secondary" {...action} />}
    </ScrollView>
  );
}

export function ErrorState({ error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={Alert02Icon}
      {...describeError(error)}
      action={{ label: t('tryAgain'), onPress: () => onRetry() }}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 20, padding: SPACING.xl },
  texts: { gap: SPACING.sm, maxWidth: 320 },
  centered: { textAlign: 'center' },
});
