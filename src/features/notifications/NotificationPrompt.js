import Notification01Icon from '@hugeicons/core-free-icons/Notification01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNotificationPermission } from './useNotificationPermission';
import { Button } from '../../ui/Button';
import { CardRow } from '../../ui/CardRow';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { useSetting } from '../runtime/RuntimeContext';

/** Explains the permission above the conversation list, once, before the system's own prompt appears. */
export function NotificationPrompt() {
  const { t } = useTranslation('notifications');
  const styles = useStyles();
  const { permission, requestPermission } = useNotificationPermission();
  const [isAnswered, setIsAnswered] = useSetting('isNotificationPromptAnswered');
  if (isAnswered || permission !== 'undetermined') return null;

  function allowNotifications() {
    requestPermission();
    setIsAnswered(true);
  }

  return (
    <View testID="notification-prompt" style={styles.prompt}>
      <CardRow icon={Notification01Icon} title={t('permission.title')} subtitle={t('permission.message')} />
      <View style={styles.buttons}>
        <Button variant="plain" isCompact label={t('permission.later')} onPress={() => setIsAnswered(true)} />
        <Button
          isCompact
          label={t('permission.allow')}
          onPress={allowNotifications}
          style={styles.allowButton}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    marginHorizontal: SIZES.gutter,
    marginBottom: SPACING.sm,
    paddingTop: SPACING.xs,
    borderRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  allowButton: { paddingHorizontal: SPACING.xl },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
}));
