import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSwitcher } from './AccountSwitcher';
import { FolderTabs } from './FolderTabs';
import { ListMenuButton } from './ListMenuButton';
import { ListLayout } from './ListLayout';
import { useConversationList } from './useConversationList';
import { useListSearch } from './useListSearch';
import { useNavigationItems } from './useNavigationItems';
import { useSelectedAccountId } from './useSelectedAccountId';
import { FloatingActionButton } from '../../ui/FloatingActionButton';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useFolders } from '../dialogue-folders/useFolders';
import { useRefusalToasts } from '../triage/useRefusalToasts';

const MainMenuButton = memo(function MainMenuButton({ view }) {
  return <ListMenuButton view={view} items={useNavigationItems(view.accountId)} />;
});

const NewMessageButton = memo(function NewMessageButton() {
  const { t } = useTranslation('list');
  const openComposer = useOpenComposer();
  return (
    <FloatingActionButton
      icon={PencilEdit02Icon}
      label={t('newMessage')}
      testID="new-message"
      onPress={() => openComposer()}
    />
  );
});

export function MailScreen() {
  const accountId = useSelectedAccountId();
  const { data: folders } = useFolders();
  const [selectedFolderId, setSelectedFolderId] = useState(null);
  const folderId = folders?.some(({ id }) => id === selectedFolderId) ? selectedFolderId : null;
  const view = useMemo(() => ({ kind: 'main', accountId, folderId }), [accountId, folderId]);
  const list = useConversationList(view);
  const { searchButton, search } = useListSearch(view);
  useRefusalToasts();

  return (
    <ListLayout
      list={list}
      search={search}
      floatingAction={<NewMessageButton />}
      belowHeader={
        folders && <FolderTabs folders={folders} view={view} onSelectFolder={setSelectedFolderId} />
      }
    >
      {searchButton}
      <AccountSwitcher />
      <MainMenuButton view={view} />
    </ListLayout>
  );
}
