import { getConversation } from '../../database/conversations';
import { getFeedWindow } from '../../database/feed';
import { getConversationTitle } from '../../i18n/names';
import { useIsWideLayout } from '../../ui/layout';
import { Page } from '../../ui/Page';
import { Text } from '../../ui/Text';
import { useDatabaseQuery } from '../runtime/queries';

export function ConversationView({ target, onClose }) {
  const isWideLayout = useIsWideLayout();
  const { data } = useDatabaseQuery(['feed', target], async (connection) => ({
    conversation: await getConversation(connection, target.conversationId),
    messages: await getFeedWindow(connection, target),
  }));
  if (!data?.conversation) return null;
  return (
    <Page title={getConversationTitle(data.conversation)} onBack={isWideLayout ? null : onClose}>
      {data.messages.map(({ id, snippet }) => (
        <Text key={id}>{snippet}</Text>
      ))}
    </Page>
  );
}
