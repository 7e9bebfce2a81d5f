import CloudOffIcon from '@hugeicons/core-free-icons/CloudOffIcon';
import Key01Icon from '@hugeicons/core-free-icons/Key01Icon';
import RefreshIcon from '@hugeicons/core-free-icons/RefreshIcon';
import SecurityWarningIcon from '@hugeicons/core-free-icons/SecurityWarningIcon';
import WifiDisconnected01Icon from '@hugeicons/core-free-icons/WifiDisconnected01Icon';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useAccountStatuses } from './useAccountStatuses';
import { findMostUrgentEntry } from '../../domain/accountStatus';
import { Banner } from '../../ui/Banner';
import { useRuntime } from '../runtime/RuntimeContext';

const SIGN_IN_STATUSES = ['signedOut', 'certificateInvalid'];

/**
 * Shows the most urgent status of the account, or of all accounts when `accountId` is absent. `urgentBanner`, while
 * it is an element, replaces every status except those that the sign-in screen resolves.
 */
export function SyncBanner({ accountId, urgentBanner }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { mailSync } = useRuntime();
  const entry = findMostUrgentEntry(
    useAccountStatuses().filter(({ account }) => !accountId || account.id === accountId),
  );
  if (urgentBanner && !SIGN_IN_STATUSES.includes(entry?.status)) return urgentBanner;
  if (!entry) return null;

  const { account, status, label, progress, isRefreshing } = entry;
  const texts = { title: label, message: account.email };
  const openSignIn = () => navigation.navigate('SignIn', { accountId: account.id });
  const retrySync = () => mailSync.refreshAccount(account.id);
  switch (status) {
    case 'signedOut':
      return (
        <Banner
          tone="danger"
          icon={Key01Icon}
          {...texts}
          action={{ label: t('signIn.action'), onPress: openSignIn }}
        />
      );
    case 'certificateInvalid':
      return (
        <Banner
          tone="danger"
          icon={SecurityWarningIcon}
          {...texts}
          action={{ label: t('certificate.review'), onPress: openSignIn }}
        />
      );
    case 'offline':
      return <Banner tone="warning" icon={WifiDisconnected01Icon} title={t('banner.offline')} />;
    case 'failed':
      return (
        <Banner
          tone="warning"
          icon={CloudOffIcon}
          {...texts}
          action={{ label: t('general:tryAgain'), isBusy: isRefreshing, onPress: retrySync }}
        />
      );
    default:
      return (
        <Banner
          icon={RefreshIcon}
          title={t('banner.progress', progress)}
          progress={progress.storedCount / Math.max(progress.totalCount, 1)}
        />
      );
  }
}
