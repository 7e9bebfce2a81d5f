import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { convertLinesToText } from '../../domain/composing/lines';
import { Icon } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

/** Shows the quoted or forwarded content that is sent below the user's text. */
export function HistoryPreview({ history: { kind, headerLines, lines }, onRemove }) {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(kind === 'forward');
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        >
          <Text variant="subtitle" color="accentText">
            {t(`history.${kind}`)}
          </Text>
          <Icon icon={isExpanded ? ArrowUp01Icon : ArrowDown01Icon} size={18} color="accentText" />
        </Touchable>
        {kind === 'quote' && (
          <IconButton
            icon={Cancel01Icon}
            size={SIZES.touchTarget}
            iconSize={18}
            color="secondaryText"
            label={t('history.remove')}
            onPress={onRemove}
          />
        )}
      </View>
      {isExpanded && (
        <Text selectable variant="preview" color="secondaryText" style={styles.text}>
          {convertLinesToText([...headerLines, ...lines]).trim()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { borderRadius: RADII.lg, borderWidth: 1, borderColor: colors.border },
  header: { flexDirection: 'row' },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.lg,
  },
  text: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
}));
