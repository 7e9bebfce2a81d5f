import PencilEdit02Icon from '@hugeicons/core-free-icons/PencilEdit02Icon';
import { useMemo, useState } from 'react';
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

export function MailScreen() {
  const { t } = useTranslation('list');
  const openComposer = useOpenComposer();
  const accountId = useSelectedAccountId();
  const { data: folders } = useFolders();
  const [selectedFolderId, setSelectedFolderId] = useState(null);
  const folderId = folders?.some(({ id }) => id === selectedFolderId) ? selectedFolderId : null;
  const view = useMemo(() => ({ kind: 'main', accountId, folderId }), [accountId, folderId]);
  const list = useConversationList(view);
  const { searchButton, search } = useListSearch(view);
  const navigationItems = useNavigationItems(accountId);
  useRefusalToasts();

  return (
    <ListLayout
      list={list}
      search={search}
      floatingAction={
        <FloatingActionButton
          icon={PencilEdit02Icon}
          label={t('newMessage')}
          testID="new-message"
          onPress={() => openComposer()}
        />
      }
      belowHeader={
        folders && <FolderTabs folders={folders} view={view} onSelectFolder={setSelectedFolderId} />
      }
    >
      {searchButton}
      <AccountSwitcher />
      <ListMenuButton view={view} items={navigationItems} />
    </ListLayout>
  );
}
