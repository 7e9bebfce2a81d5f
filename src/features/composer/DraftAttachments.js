import Cancel01Icon from '@hugeicons/core-free-icons/Cancel01Icon';
import File01Icon from '@hugeicons/core-free-icons/File01Icon';
import Image01Icon from '@hugeicons/core-free-icons/Image01Icon';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { MAX_ATTACHMENT_BYTES, sumAttachmentSizes } from '../../domain/composing/drafts';
import { formatByteCount } from '../../i18n/formats';
import { IconButton } from '../../ui/IconButton';
import { IconTile } from '../../ui/IconTile';
import { Text } from '../../ui/Text';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SIZES, SPACING } from '../../ui/tokens';

/** The files of a draft and their total size. With `isCompact` they form one scrolling row. */
export function DraftAttachments({ attachments, isCompact, onRemove }) {
  const { t } = useTranslation('composer');
  const styles = useStyles();
  if (attachments.length === 0) return null;

  const totalSize = sumAttachmentSizes(attachments);
  const tiles = attachments.map((attachment) => (
    <View key={attachment.path} style={[styles.tile, isCompact && styles.compactTile]}>
      <IconTile icon={attachment.mime.startsWith('image/') ? Image01Icon : File01Icon} />
      <View style={styles.texts}>
        <Text variant="subtitle" numberOfLines={1} ellipsizeMode="middle">
          {attachment.filename}
        </Text>
        <Text variant="metadata" color="secondaryText">
          {formatByteCount(attachment.size)}
        </Text>
      </View>
      <IconButton
        icon={Cancel01Icon}
        size={SIZES.touchTarget}
        iconSize={18}
        color="secondaryText"
        label={t('attachments.remove', { filename: attachment.filename })}
        onPress={() => onRemove(attachment)}
      />
    </View>
  ));

  return (
    <View style={[styles.list, isCompact && styles.compactList]}>
      {isCompact ? (
        <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.list}>
          {tiles}
        </ScrollView>
      ) : (
        tiles
      )}
      <Text
        variant="caption"
        color={totalSize > MAX_ATTACHMENT_BYTES ? 'dangerText' : 'secondaryText'}
        style={styles.total}
      >
        {t('attachments.total', {
          count: attachments.length,
          size: formatByteCount(totalSize),
          limit: formatByteCount(MAX_ATTACHMENT_BYTES),
        })}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { gap: 6 },
  compactList: { paddingTop: SPACING.sm },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.lg,
    backgroundColor: colors.surface,
  },
  compactTile: { width: 220 },
  texts: { flex: 1, paddingLeft: 10 },
  total: { paddingHorizontal: SPACING.md },
}));
