import moment from 'moment';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateSeparator, RecipientChangeLine, UnreadSeparator } from './FeedSeparators';
import { MessageBubble } from './MessageBubble';
import { applyContactName } from './messageLabels';
import {
  findRecipientChange,
  getChangedSubject,
  isPrivateReply,
  needsSenderName,
} from '../../domain/feedAnnotations';
import { SIZES } from '../../ui/tokens';

const ROW_GAP = 6;

/** One message, and the separators above it. */
export const FeedRow = memo(function FeedRow({
  message,
  body,
  outboxItem,
  previousMessage,
  parent,
  conversationKind,
  participantKey,
  identityAddresses,
  unreadCount,
  isHighlighted,
}) {
  const startsDay = !previousMessage || !moment(message.date).isSame(previousMessage.date, 'day');
  const { added, removed } = findRecipientChange(message, parent, conversationKind, identityAddresses);
  return (
    <View style={styles.row}>
      {startsDay && <DateSeparator date={message.date} />}
      {unreadCount > 0 && <UnreadSeparator count={unreadCount} />}
      {added.length > 0 && (
        <RecipientChangeLine
          message={message}
          kind="added"
          addresses={added.map((address) => applyContactName(message, address))}
        />
      )}
      {removed.length > 0 && (
        <RecipientChangeLine
          message={message}
          kind="removed"
          addresses={removed.map((address) => applyContactName(parent, address))}
        />
      )}
      <MessageBubble
        message={message}
        body={body}
        outboxItem={outboxItem}
        subject={getChangedSubject(message, previousMessage)}
        identityAddresses={identityAddresses}
        hasSenderName={needsSenderName(message, participantKey)}
        isPrivate={isPrivateReply(message, parent, conversationKind, identityAddresses)}
        isHighlighted={isHighlighted}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: ROW_GAP, paddingTop: ROW_GAP, paddingHorizontal: SIZES.gutter },
});
