import { useRecyclingState } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextAction } from './TextAction';
import { canLoadInline } from '../../domain/content/attachments';
import { SPACING } from '../../ui/tokens';
import { AttachmentTile, TILE_WIDTH } from '../attachments/AttachmentTile';
import { getAttachmentKey } from '../attachments/useAttachmentFile';

const FOLDED_TILE_COUNT = 5;
const EXPANSION_TILE_COUNT = 50;

export function AttachmentList({ messageId, attachments, onLongPress }) {
  const { t } = useTranslation('content');
  const [tileCount, setTileCount] = useRecyclingState(FOLDED_TILE_COUNT, [messageId]);
  const files = attachments.filter((attachment) => !canLoadInline(attachment));
  if (files.length === 0) return null;
  return (
    <View style={styles.list}>
      {files.slice(0, tileCount).map((attachment) => (
        <AttachmentTile
          key={getAttachmentKey(messageId, attachment)}
          messageId={messageId}
          attachment={attachment}
          hasThumbnail
          onLongPress={onLongPress}
        />
      ))}
      {files.length > tileCount && (
        <TextAction
          label={t('attachment.showMore', { count: files.length - tileCount })}
          onPress={() => setTileCount(tileCount + EXPANSION_TILE_COUNT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.xs, width: TILE_WIDTH, maxWidth: '100%', marginTop: 6, marginBottom: 2 },
});
