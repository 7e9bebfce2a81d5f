import Alert02Icon from '@hugeicons/core-free-icons/Alert02Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useIsFirstSyncRunning, useIsSourceSyncing, useSources } from './useSources';
import { isLoginError } from '../../api/ApiError';
import { acceptsKind } from '../../domain/collections/collectionForm';
import { describeError } from '../../i18n/describeError';
import { Banner } from '../../ui/Banner';
import { useIsOnline, useRuntime } from '../runtime/RuntimeContext';

/** Shows the sync error of `source` with the action that can end it. */
export function SourceErrorBanner({ source: { id, accountId, error }, ...bannerProps }) {
  const { t } = useTranslation('sources');
  const navigation = useNavigation();
  const { collectionSync } = useRuntime();
  const isSyncing = useIsSourceSyncing(id);
  const needsLogin = isLoginError(error) || error.code === 'certificate_invalid';
  const signIn = () =>
    accountId
      ? navigation.navigate('SignIn', { accountId })
      : navigation.navigate('SourceEditor', { sourceId: id });
  const action = needsLogin
    ? { label: t('accounts:signIn.action'), onPress: signIn }
    : { label: t('general:tryAgain'), isBusy: isSyncing, onPress: () => collectionSync.syncSource(id) };
  return (
    <Banner
      tone={needsLogin ? 'danger' : 'warning'}
      icon={Alert02Icon}
      action={action}
      {...describeError(error)}
      {...bannerProps}
    />
  );
}

/** The most important sync state of the sources that can hold objects of `kind`. */
export function SourceBanner({ kind }) {
  const { t } = useTranslation('sources');
  const isOnline = useIsOnline();
  const isFirstSyncRunning = useIsFirstSyncRunning(kind);
  const { data: allSources = [] } = useSources();
  const sources = allSources.filter((source) => acceptsKind(source, kind));
  const failedSources = sources.filter(({ error }) => error);
  const failedSource =
    failedSources.find(({ error }) => isLoginError(error)) ?? (isOnline && failedSources[0]);

  if (failedSource) return <SourceErrorBanner source={failedSource} message={failedSource.name} />;
  if (!isOnline && sources.length > 0)
    return (
      <Banner
        tone="warning"
        icon={WifiDisconnected01Icon}
        title={t('offline.title')}
        message={t('offline.message')}
      />
    );
  return isFirstSyncRunning && <Banner icon={RefreshIcon} title={t('status.syncing')} />;
}
