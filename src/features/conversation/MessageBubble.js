import { useContext } from 'react';
import { Pressable } from 'react-native';

import { BubbleHeading } from './BubbleHeading';
import { BubbleMetadata } from './BubbleMetadata';
import { getSenderName } from './messageLabels';
import { listMessageMenuItems } from './messageMenu';
import { MessageMenuButton } from './MessageMenuButton';
import { SwipeToReply } from './SwipeToReply';
import { MessageActionsContext } from './useMessageActions';
import { isAnswerable } from '../../domain/replies';
import { showMenu } from '../../ui/overlays/overlayStore';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { createMenuTriggerProps } from '../../ui/Touchable';
import { InvitationCard } from '../calendar/InvitationCard';
import { isWideContent, MessageContent } from '../message-content/MessageContent';
import { useContentState } from '../message-content/useContentMenu';
import { OutboxActions } from '../outbox/OutboxActions';

const MAX_BUBBLE_WIDTH = 640;

export function MessageBubble({
  message,
  body,
  outboxItem,
  subject,
  identityAddresses,
  hasSenderName,
  isPrivate,
  isHighlighted,
}) {
  const styles = useStyles();
  const { isOutgoing } = message;
  const actions = useContext(MessageActionsContext);
  const contentState = useContentState(message);
  const widthStyle = isWideContent(body) && styles.fullWidth;
  const listMenuItems = () =>
    listMessageMenuItems({ message, body, contentState, identityAddresses, outboxItem }, actions);
  const openMenu = (event) =>
    showMenu({ title: getSenderName(message), subtitle: message.snippet, items: listMenuItems(), event });
  const selectReply = () => actions.selectReply({ message, mode: 'default' });
  return (
    <SwipeToReply
      onReply={isAnswerable(message) ? selectReply : undefined}
      style={[styles.column, isOutgoing && styles.outgoingColumn, widthStyle]}
    >
      <Pressable
        role="article"
        accessible={false}
        tabIndex={-1}
        {...createMenuTriggerProps(openMenu)}
        style={[
          styles.bubble,
          widthStyle,
          isOutgoing ? styles.outgoingBubble : styles.incomingBubble,
          isHighlighted && styles.highlightedBubble,
        ]}
      >
        <MessageMenuButton message={message} listMenuItems={listMenuItems} onOpenMenu={openMenu} />
        <BubbleHeading
          message={message}
          subject={subject}
          hasSenderName={hasSenderName}
          isPrivate={isPrivate}
        />
        {Boolean(body?.calendarText) && <InvitationCard key={message.id} message={message} body={body} />}
        <MessageContent message={message} body={body} isOutgoing={isOutgoing} onLongPress={openMenu} />
        <BubbleMetadata
          message={message}
          outboxItem={outboxItem}
          identityAddresses={identityAddresses}
          hasSenderName={hasSenderName}
        />
      </Pressable>
      {outboxItem && <OutboxActions item={outboxItem} />}
    </SwipeToReply>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: { alignItems: 'flex-start', width: '86%', maxWidth: MAX_BUBBLE_WIDTH },
  outgoingColumn: { alignSelf: 'flex-end', alignItems: 'flex-end' },
  fullWidth: { width: '100%' },
  bubble: {
    gap: 2,
    maxWidth: '100%',
    paddingHorizontal: 13,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.lg,
    cursor: 'auto',
  },
  incomingBubble: { borderBottomLeftRadius: RADII.xs, backgroundColor: colors.surface },
  outgoingBubble: { borderBottomRightRadius: RADII.xs, backgroundColor: colors.accentFill },
  highlightedBubble: { boxShadow: `0 0 0 2px ${colors.background}, 0 0 0 4px ${colors.accentText}` },
}));
