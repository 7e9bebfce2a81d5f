import { useStore } from 'zustand';

import { listAccounts } from '../../database/accounts';
import { listIdentities } from '../../database/identities';
import { getGatewayUrl } from '../../sync/accounts/gatewayUrl';
import { useDatabaseQuery } from '../runtime/queries';
import { useRuntime } from '../runtime/RuntimeContext';

export function useAccounts() {
  return useDatabaseQuery(['accounts'], listAccounts);
}

/** Returns the account, or undefined once it is removed. */
export function useAccount(accountId) {
  return useAccounts().data?.find(({ id }) => id === accountId);
}

export function useIdentities() {
  return useDatabaseQuery(['identities'], listIdentities);
}

export function useGatewayUrl() {
  const runtime = useRuntime();
  return useStore(runtime.settings, () => getGatewayUrl(runtime));
}
