import ArrowDown01Icon from '@hugeicons/core-free-icons/ArrowDown01Icon';
import ArrowUp01Icon from '@hugeicons/core-free-icons/ArrowUp01Icon';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { MissingBodiesBanner } from './MissingBodiesBanner';
import { SearchHeader } from './SearchHeader';
import { findMatchingMessageIds } from '../../database/search/messageSearch';
import { FloatingSurface } from '../../ui/FloatingSurface';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { SIZES, SPACING } from '../../ui/tokens';
import { useDatabaseQuery } from '../runtime/queries';

/** Steps through `messageIds`, which are ordered from the newest. */
function MatchNavigator({ messageIds, onSelectMessage }) {
  const { t } = useTranslation('search');
  const [chosenMessageId, setChosenMessageId] = useState(null);
  const index = Math.max(messageIds.indexOf(chosenMessageId), 0);
  const messageId = messageIds[index];

  const selectMessage = useEffectEvent(onSelectMessage);
  useEffect(() => {
    if (messageId) selectMessage(messageId);
  }, [messageId]);

  const createStepProps = (targetId) => ({
    size: SIZES.touchTarget,
    disabled: !targetId,
    onPress() {
      Keyboard.dismiss();
      setChosenMessageId(targetId);
    },
  });
  return (
    <FloatingSurface style={styles.navigator}>
      <Text variant="subtitle" aria-live="polite" testID="match-position" style={styles.position}>
        {messageId ? t('position', { position: index + 1, total: messageIds.length }) : t('noResults')}
      </Text>
      <IconButton icon={ArrowUp01Icon} label={t('olderMatch')} {...createStepProps(messageIds[index + 1])} />
      <IconButton
        icon={ArrowDown01Icon}
        label={t('newerMatch')}
        {...createStepProps(messageIds[index - 1])}
      />
    </FloatingSurface>
  );
}

/** Replaces the header of a conversation. `search` is the result of `useConversationSearch`. */
export function ConversationSearch({ search, conversationId, visibility, onSelectMessage, onHeightChange }) {
  const { t } = useTranslation('search');
  const query = { text: search.input.queryText, conversationId, visibility };
  const { data: matches } = useDatabaseQuery(
    ['conversationSearch', query],
    async (connection) => ({ text: query.text, messageIds: await findMatchingMessageIds(connection, query) }),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  const controls = Boolean(matches?.text) && (
    <>
      <MatchNavigator messageIds={matches.messageIds} onSelectMessage={onSelectMessage} />
      <MissingBodiesBanner conversationId={conversationId} visibility={visibility} />
    </>
  );
  return (
    <SearchHeader
      label={t('labels.conversation')}
      input={search.input}
      onClose={search.closeSearch}
      below={controls}
      onHeightChange={onHeightChange}
    />
  );
}

const styles = StyleSheet.create({
  navigator: { paddingLeft: SPACING.lg },
  position: { flex: 1 },
});
