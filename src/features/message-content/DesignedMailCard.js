import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MessageHtml } from './MessageHtml';
import { TextAction } from './TextAction';
import { canUnsubscribe, useUnsubscribe } from './useUnsubscribe';
import { getPreviewHeight } from '../../domain/content/htmlDocument';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useIsFirstFrame } from '../../ui/useIsFirstFrame';

/** Extends a card into the padding of its bubble. */
export const CARD_MARGIN_STYLE = { marginHorizontal: -4 };

/** The start of designed mail at a fixed height. The preview takes no input, so the feed scrolls over it. */
export function DesignedMailCard({ message, body, areImagesAllowed, onLongPress }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const navigation = useNavigation();
  const unsubscribe = useUnsubscribe();
  // A web view takes longer to create than the rest of the feed, and starts blank anyway.
  const isFirstFrame = useIsFirstFrame(message.id);
  const openFullMessage = () => navigation.navigate('FullMessage', { messageId: message.id });
  return (
    <View style={styles.card}>
      <View style={[styles.preview, CARD_MARGIN_STYLE, { height: getPreviewHeight(body) }]}>
        <View aria-hidden style={styles.document}>
          {!isFirstFrame && (
            <MessageHtml
              key={message.id}
              message={message}
              body={body}
              areImagesAllowed={areImagesAllowed}
              isPreview
            />
          )}
        </View>
        <Touchable
          aria-label={`${t('messagePreview')}: ${body.snippet}`}
          tabIndex={-1}
          onPress={openFullMessage}
          onLongPress={onLongPress}
          style={styles.overlay}
        />
      </View>
      <View style={styles.actions}>
        <TextAction label={t('openFullMessage')} onPress={openFullMessage} />
        {canUnsubscribe(body) && (
          <TextAction label={t('unsubscribe.action')} onPress={() => unsubscribe(message, body)} />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { gap: 6 },
  preview: { borderRadius: RADII.md, overflow: 'hidden', backgroundColor: colors.background },
  document: { flex: 1, pointerEvents: 'none' },
  overlay: { position: 'absolute', inset: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.xl },
}));
