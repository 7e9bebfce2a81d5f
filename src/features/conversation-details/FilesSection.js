import Attachment01Icon from '@hugeicons/core-free-icons/Attachment01Icon';
import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listMessagesWithFiles } from '../../database/conversationDetails';
import { canLoadInline } from '../../domain/content/attachments';
import { formatListTimestamp } from '../../i18n/formats';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { SPACING } from '../../ui/tokens';
import { AttachmentTile } from '../attachments/AttachmentTile';
import { getAttachmentKey } from '../attachments/useAttachmentFile';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useDatabaseQuery } from '../runtime/queries';
import { useBodyLoading } from '../runtime/useBodyLoading';

const PAGE_MESSAGE_COUNT = 10;

/** The attachments of a conversation, newest first, each beside a link to its message. */
export function FilesSection({ conversationId, visibility }) {
  const { t } = useTranslation('contacts');
  const openConversation = useOpenConversation();
  const [limit, setLimit] = useState(PAGE_MESSAGE_COUNT);
  const { data: messages } = useDatabaseQuery(
    ['conversationFiles', conversationId, visibility, limit],
    (connection) => listMessagesWithFiles(connection, conversationId, visibility, limit + 1),
    { placeholderData: keepPreviousData },
  );
  useBodyLoading((messages ?? []).filter(({ attachments }) => !attachments).map(({ id }) => id));
  if (!messages) return null;

  function renderFiles({ id: messageId, date, subject, attachments }) {
    const timestamp = formatListTimestamp(date);
    const openMessage = () => openConversation({ conversationId, messageId, visibility });
    if (!attachments) {
      return (
        <CardRow
          key={messageId}
          icon={Attachment01Icon}
          title={subject || t('list:row.noSubject')}
          value={timestamp}
          onPress={openMessage}
        />
      );
    }
    return attachments
      .filter((attachment) => !canLoadInline(attachment))
      .map((attachment) => (
        <View key={getAttachmentKey(messageId, attachment)} style={styles.row}>
          <View style={styles.tile}>
            <AttachmentTile messageId={messageId} attachment={attachment} fill="surface" />
          </View>
          <Button
            isCompact
            variant="plain"
            icon={BubbleChatIcon}
            label={timestamp}
            aria-label={`${t('tasks:openMessage')}, ${timestamp}`}
            onPress={openMessage}
            style={styles.link}
          />
        </View>
      ));
  }

  return (
    <Card title={t('details.files')}>
      {messages.length === 0 && (
        <CardRow icon={Attachment01Icon} title={t('details.noFiles')} subtitle={t('details.noFilesHint')} />
      )}
      {messages.slice(0, limit).flatMap(renderFiles)}
      {messages.length > limit && (
        <Button
          variant="plain"
          label={t('details.showMore')}
          onPress={() => setLimit(limit + 3 * PAGE_MESSAGE_COUNT)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: SPACING.xs },
  tile: { flex: 1 },
  link: { maxWidth: '40%', paddingHorizontal: SPACING.md },
});
