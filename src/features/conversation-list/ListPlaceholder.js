import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { VIEW_ICONS } from './viewIcons';
import { EmptyState, ErrorState } from '../../ui/EmptyState';
import { ListSkeleton } from '../../ui/Skeleton';
import { useAccountStatuses } from '../accounts/useAccountStatuses';
import { useOpenComposer } from '../composer/useOpenComposer';

function useIsFirstSync(accountId) {
  return useAccountStatuses().some(
    ({ account, status }) =>
      account.id === (accountId ?? account.id) && !account.hasSynced && status === 'refreshing',
  );
}

/** The loading, error and empty states of a ConversationList. */
export function ListPlaceholder({ list: { view, rows, error, refetch } }) {
  const { t } = useTranslation('list');
  const navigation = useNavigation();
  const openComposer = useOpenComposer();
  const isFirstSync = useIsFirstSync(view.accountId);
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  if (!rows || isFirstSync) return <ListSkeleton />;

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
