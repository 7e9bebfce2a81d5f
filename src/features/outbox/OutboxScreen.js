import SentIcon from '@hugeicons/core-free-icons/SentIcon';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OutboxActions } from './OutboxActions';
import { OutboxStatus } from './OutboxStatus';
import { useOutboxItems } from './useOutboxItems';
import { createThemedStyles } from '../../ui/theme';
import { RADII, SPACING } from '../../ui/tokens';
import { UnsentMessageList } from '../composer/UnsentMessageList';
import { UnsentMessageRow } from '../composer/UnsentMessageRow';
import { ConversationPane } from '../conversation/ConversationPane';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { SplitView } from '../runtime/SplitView';

function OutboxRow({ item }) {
  const styles = useStyles();
  const openConversation = useOpenConversation();
  const { message, snippet, conversationId, messageId } = item;
  return (
    <View style={styles.card}>
      <UnsentMessageRow
        fields={message}
        snippet={snippet}
        hasAttachments={message.attachments.length > 0}
        status={
          <OutboxStatus
            item={item}
            color={['queued', 'sending'].includes(item.state) ? 'secondaryText' : 'dangerText'}
          />
        }
        onPress={() => openConversation({ conversationId, messageId })}
      />
      <OutboxActions item={item} noteStyle={styles.note} />
    </View>
  );
}

export function OutboxScreen() {
  const { t } = useTranslation('composer');
  const query = useOutboxItems();
  const list = (
    <UnsentMessageList
      title={t('outbox.title')}
      query={query}
      emptyState={{ icon: SentIcon, ...t('outbox.empty', { returnObjects: true }) }}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => <OutboxRow item={item} />}
    />
  );
  return <SplitView list={list} detail={<ConversationPane isListEmpty={query.data?.length === 0} />} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginTop: SPACING.sm,
    padding: SPACING.xs,
    borderRadius: RADII.xl,
    backgroundColor: colors.surface,
  },
  note: { alignSelf: 'flex-start', paddingTop: 0, textAlign: 'left' },
}));
