import { StyleSheet, View } from 'react-native';

import { AttachmentList } from './AttachmentList';
import { BlockList } from './BlockList';
import { PendingBody, UnreadableBody } from './bodyNotices';
import { BUBBLE_COLORS, BubbleColorsContext, useBubbleColors } from './bubbleColors';
import { CARD_MARGIN_STYLE, DesignedMailCard } from './DesignedMailCard';
import { ImagesHiddenBanner } from './ImagesHiddenBanner';
import { TextAction } from './TextAction';
import { useImageAccess } from './useImageAccess';
import { useQuotedText } from './useQuotedText';
import { countRemoteImages } from '../../domain/content/imagePolicy';
import { i18n } from '../../i18n';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/tokens';

const t = i18n.getFixedT(null, 'content');

/** Returns true when the bubble of `body` takes the full width of the feed. */
export function isWideContent(body) {
  return Boolean(body?.html);
}

function isEmptyBody({ status, html, calendarText, blocks, quotedBlocks, attachments }) {
  return (
    status === 'ok' &&
    !html &&
    !calendarText &&
    blocks.length + quotedBlocks.length + attachments.length === 0
  );
}

function LoadedBody({ message, body, onLongPress }) {
  const { secondaryText } = useBubbleColors();
  const { isExpanded: isQuoteExpanded, hasBubbleToggle, toggleQuote } = useQuotedText(message, body);
  const { access, loadOnce, allowSender } = useImageAccess(message, body);
  const areImagesAllowed = access === 'allowed';
  const hiddenImageCount = access === 'ask' ? countRemoteImages(body, isQuoteExpanded) : 0;
  const isDesigned = isWideContent(body);
  const blockProps = { messageId: message.id, attachments: body.attachments, areImagesAllowed, onLongPress };
  return (
    <View style={isDesigned && styles.designedBody}>
      {hiddenImageCount > 0 && (
        <ImagesHiddenBanner
          imageCount={hiddenImageCount}
          onLoadOnce={loadOnce}
          onAllowSender={allowSender}
          style={isDesigned ? CARD_MARGIN_STYLE : styles.banner}
        />
      )}
      {body.status !== 'ok' && <UnreadableBody messageId={message.id} status={body.status} />}
      {isEmptyBody(body) && (
        <Text color={secondaryText} style={styles.emptyText}>
          {t('noText')}
        </Text>
      )}
      {isDesigned && (
        <DesignedMailCard
          message={message}
          body={body}
          areImagesAllowed={areImagesAllowed}
          onLongPress={onLongPress}
        />
      )}
      {body.blocks.length > 0 && <BlockList blocks={body.blocks} {...blockProps} />}
      {hasBubbleToggle && (
        <TextAction
          label={t(isQuoteExpanded ? 'hideQuotedText' : 'showQuotedText')}
          aria-expanded={isQuoteExpanded}
          onPress={toggleQuote}
        />
      )}
      {isQuoteExpanded && <BlockList blocks={body.quotedBlocks} isInitiallyExpanded {...blockProps} />}
      {body.attachments.length > 0 && (
        <AttachmentList messageId={message.id} attachments={body.attachments} onLongPress={onLongPress} />
      )}
    </View>
  );
}

/**
 * Everything between a bubble's subject and its metadata line. `body` is null until it has loaded. `onLongPress`
 * receives the long presses that a tile, an image or a card would keep from the bubble.
 */
export function MessageContent({ message, body, isOutgoing, onLongPress }) {
  return (
    <BubbleColorsContext value={isOutgoing ? BUBBLE_COLORS.outgoing : BUBBLE_COLORS.incoming}>
      {body ? (
        <LoadedBody message={message} body={body} onLongPress={onLongPress} />
      ) : (
        <PendingBody messageId={message.id} />
      )}
    </BubbleColorsContext>
  );
}

const styles = StyleSheet.create({
  designedBody: { gap: SPACING.sm, paddingTop: SPACING.xs },
  banner: { marginTop: SPACING.xs, marginBottom: SPACING.sm },
  emptyText: { fontStyle: 'italic' },
});
