import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getDisplayName } from '../../i18n/names';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';

/** Names the message that a reply quotes. */
export function AnsweredMessagePreview({ message: { sender, snippet }, onClear }) {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  return (
    <FloatingSurface style={styles.preview}>
      <View style={styles.texts}>
        <Text variant="label" color="accentText" numberOfLines={1}>
          {t('reply.answering', { name: sender ? getDisplayName(sender) : t('history.unknownSender') })}
        </Text>
        <Text variant="caption" color="secondaryText" numberOfLines={1}>
          {snippet}
        </Text>
      </View>
      <IconButton
        icon={Cancel01Icon}
        iconSize={18}
        color="secondaryText"
        label={t('reply.answerLatest')}
        onPress={onClear}
      />
    </FloatingSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { marginTop: SPACING.sm, paddingLeft: SPACING.md, borderRadius: RADII.lg },
  texts: { flex: 1, paddingLeft: SPACING.sm, borderLeftWidth: 3, borderLeftColor: colors.accentText },
}));
