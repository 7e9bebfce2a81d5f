import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';

import { ConversationRow } from './ConversationRow';
import { listConversationRows } from '../../database/conversation-list/conversationRows';
import { Header, HeaderTitle, useHeaderHeight } from '../../ui/Header';
import { useBottomInset } from '../../ui/layout';
import { ConversationPane } from '../conversation/ConversationPane';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useDatabaseQuery } from '../runtime/queries';
import { SplitView } from '../runtime/SplitView';

export function MailScreen() {
  const { t } = useTranslation();
  const [paddingTop, setHeaderHeight] = useHeaderHeight();
  const paddingBottom = useBottomInset();
  const openConversation = useOpenConversation();
  const { data: rows } = useDatabaseQuery(['conversationRows'], (connection) =>
    listConversationRows(connection, { kind: 'main' }, 200),
  );
  const openRow = ({ id }) => openConversation({ conversationId: id });
  const list = (
    <>
      <Header onHeightChange={setHeaderHeight}>
        <HeaderTitle title={t('sections.Mail')} />
      </Header>
      <FlashList
        data={rows}
        keyExtractor={({ id }) => String(id)}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <ConversationRow row={item} onPress={openRow} />}
        contentContainerStyle={{ paddingTop, paddingBottom }}
      />
    </>
  );
  return <SplitView list={list} detail={<ConversationPane />} />;
}
