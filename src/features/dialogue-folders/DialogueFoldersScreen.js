import Add01Icon from '@hugeicons/core-free-icons/Add01Icon';
import FolderLibraryIcon from '@hugeicons/core-free-icons/FolderLibraryIcon';
import { useTranslation } from 'react-i18next';

import { RuleFileCard } from './RuleFileCard';
import { SortableFolderList } from './SortableFolderList';
import { useFolders, useFolderUpdate } from './useFolders';
import { insertFolder } from '../../domain/folderRules';
import { Card } from '../../ui/Card';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { HeaderButton } from '../../ui/Header';
import { Page } from '../../ui/Page';
import { ListSkeleton } from '../../ui/Skeleton';

export function DialogueFoldersScreen({ navigation }) {
  const { t } = useTranslation('folders');
  const { data: folders, error, isPending, refetch } = useFolders();
  const { mutate: updateFolders, failureCount } = useFolderUpdate();
  const addAction = { label: t('newFolder'), onPress: () => navigation.navigate('FolderEditor') };
  const hasFolders = folders?.length > 0;

  return (
    <Page
      title={t('title')}
      onBack={navigation.goBack}
      actions={<HeaderButton icon={Add01Icon} {...addAction} />}
    >
      {isPending && <ListSkeleton />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {folders?.length === 0 && (
        <EmptyState
          icon={FolderLibraryIcon}
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ ...addAction, label: t('empty.action') }}
        />
      )}
      {hasFolders && (
        <Card footnote={t('orderFootnote')}>
          <SortableFolderList
            // After a failed save, a new instance shows the stored order again.
            key={failureCount}
            folders={folders}
            onOpenFolder={({ id }) => navigation.navigate('FolderEditor', { folderId: id })}
            onMoveFolder={(folder, index) => updateFolders((stored) => insertFolder(stored, folder, index))}
          />
        </Card>
      )}
      {folders && <RuleFileCard folders={folders} />}
    </Page>
  );
}
