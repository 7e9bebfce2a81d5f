import AlertCircleIcon from '@hugeicons/core-free-icons/AlertCircleIcon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import PencilEdit01Icon from '@hugeicons/core-free-icons/PencilEdit01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isValidAddress } from '../../domain/composing/recipients';
import { getDisplayName } from '../../i18n/names';
import { Avatar } from '../../ui/Avatar';
import { Icon } from '../../ui/Icon';
import { showMenu } from '../../ui/overlays/overlayStore';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

export function RecipientChip({ recipient, onEdit, onRemove }) {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const { name, email } = recipient;
  const isValid = isValidAddress(email);
  const displayName = getDisplayName(recipient);
  const items = [
    { label: t('general:edit'), description: name && email, icon: PencilEdit01Icon, onPress: onEdit },
    { label: t('recipients.remove'), icon: Cancel01Icon, isDestructive: true, onPress: onRemove },
  ];
  return (
    <Touchable
      aria-label={
        isValid ? [name, email].filter(Boolean).join(', ') : t('recipients.invalid', { address: email })
      }
      onPress={(event) => showMenu({ title: displayName, items, event })}
      style={styles.target}
    >
      <View style={[styles.chip, !isValid && styles.invalidChip]}>
        {isValid ? (
          <Avatar name={displayName} seed={email} size={24} />
        ) : (
          <Icon icon={AlertCircleIcon} size={20} color="dangerText" />
        )}
        <Text
          variant="subtitle"
          color={isValid ? 'text' : 'dangerText'}
          numberOfLines={1}
          style={styles.name}
        >
          {displayName}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: SIZES.touchTarget,
    borderRadius: RADII.full,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 32,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.md,
    borderRadius: RADII.full,
    backgroundColor: colors.background,
  },
  invalidChip: { paddingLeft: 6, backgroundColor: colors.dangerSurface },
  name: { flexShrink: 1 },
}));
