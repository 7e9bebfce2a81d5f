import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccounts } from './useAccounts';
import { isLoginError } from '../../api/ApiError';
import { getAccountStatus } from '../../domain/accountStatus';
import { describeError } from '../../i18n/describeError';
import { useIsOnline, useRuntime } from '../runtime/RuntimeContext';

const ERROR_STATUSES = ['certificateInvalid', 'failed'];

/** Returns `{account, status, label, isFailure, error, progress}` for each account. */
export function useAccountStatuses() {
  const { t } = useTranslation('accounts');
  const { data: accounts = [] } = useAccounts();
  const syncStatuses = useStore(useRuntime().mailSync.statusStore);
  const isOnline = useIsOnline();
  return accounts.map((account) => {
    const syncStatus = syncStatuses[account.id];
    const isLoginRefused = Boolean(syncStatus?.error) && isLoginError(syncStatus.error);
    const status = getAccountStatus(account, { ...syncStatus, isLoginRefused }, isOnline);
    const hasError = ERROR_STATUSES.includes(status);
    const label = hasError ? describeError(syncStatus.error).title : t(`status.${status}`);
    return { ...syncStatus, account, status, label, isFailure: hasError || status === 'signedOut' };
  });
}
