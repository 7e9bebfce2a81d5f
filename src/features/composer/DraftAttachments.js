import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_ATTACHMENT_BYTES, sumAttachmentSizes } from '../../domain/composing/drafts';
import { formatByteCount } from '../../i18n/formats';
import { Text } from '../../ui/Text';
import { RADII, SPACING } from '../../ui/tokens';
import { AttachmentTile } from '../attachments/AttachmentTile';

/** The files of a draft and their total size. With `isCompact` they form one scrolling row. */
export function DraftAttachments({ attachments, isCompact, onRemove }) {
  const { t } = useTranslation('composer');
  if (attachments.length === 0) return null;

  const totalSize = sumAttachmentSizes(attachments);
  const tiles = attachments.map((attachment) => (
    <AttachmentTile
      key={attachment.path}
      attachment={{ ...attachment.source?.attachment, ...attachment, localPath: attachment.path }}
      messageId={attachment.source?.messageId}
      fill="surface"
      onRemove={() => onRemove(attachment)}
      style={[styles.tile, isCompact && styles.compactTile]}
    />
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

const styles = StyleSheet.create({
  list: { gap: 6 },
  compactList: { paddingTop: SPACING.sm },
  tile: { borderRadius: RADII.lg },
  compactTile: { width: 240 },
  total: { paddingHorizontal: SPACING.lg },
});
