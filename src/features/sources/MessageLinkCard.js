import BubbleChatIcon from '@hugeicons/core-free-icons/BubbleChatIcon';
import { useTranslation } from 'react-i18next';

import { getLinkedMessage } from '../../database/collections/linkedMessages';
import { parseMessageUrl } from '../../domain/collections/messageLinks';
import { formatDay } from '../../i18n/formats';
import { getDisplayName } from '../../i18n/names';
import { Card } from '../../ui/Card';
import { CardRow } from '../../ui/CardRow';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useDatabaseQuery } from '../runtime/queries';

/** Opens the message that a mid: `url` names. It is empty for any other URL, or when the message is gone. */
export function MessageLinkCard({ url }) {
  const { t } = useTranslation('sources');
  const openConversation = useOpenConversation();
  const { data: message } = useDatabaseQuery(['linkedMessage', url], (connection) =>
    getLinkedMessage(connection, parseMessageUrl(url)),
  );
  if (!message) return null;

  const { id: messageId, conversationId, visibility, date, headers } = message;
  return (
    <Card title={t('linkedMessage')}>
      <CardRow
        icon={BubbleChatIcon}
        title={headers.subject || t('list:row.noSubject')}
        subtitle={[headers.sender && getDisplayName(headers.sender), formatDay(date)]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => openConversation({ conversationId, messageId, visibility })}
        testID="linked-message"
      />
    </Card>
  );
}
