import CloudOffIcon from '@hugeicons/core-free-icons/CloudOffIcon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { VIEW_ICONS } from './viewIcons';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { ListSkeleton } from '../../ui/Skeleton';
import { useAccountStatuses } from '../accounts/useAccountStatuses';
import { useOpenComposer } from '../composer/useOpenComposer';

function useFirstSync(accountId) {
  const entries = useAccountStatuses().filter(({ account }) => account.id === (accountId ?? account.id));
  return {
    isRunning: entries.some(({ account, status }) => !account.hasSynced && status === 'refreshing'),
    hasSyncedAccount: entries.some(({ account }) => account.hasSynced),
  };
}

/** The loading, error and empty states of a ConversationList. */
export function ListPlaceholder({ list: { view, rows, error, refetch } }) {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const firstSync = useFirstSync(view.accountId);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rows || firstSync.isRunning) return <ListSkeleton />;
  if (!firstSync.hasSyncedAccount)
    return <EmptyState icon={CloudOffIcon} {...t('empty.unsynced', { returnObjects: true })} />;

  const name = view.folderId ? 'folder' : view.kind;
  const actions = {
    main: { label: t('empty.main.action'), onPress: () => openComposer() },
    folder: {
      label: t('empty.folder.action'),
      onPress: () => navigation.navigate('FolderEditor', { folderId: view.folderId }),
    },
  };
  return (
    <EmptyState
      icon={VIEW_ICONS[name]}
      title={t(`empty.${name}.title`)}
      message={t(`empty.${name}.message`)}
      action={actions[name]}
    />
  );
}
