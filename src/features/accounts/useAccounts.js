import { listAccounts } from '../../database/accounts';
import { listIdentities } from '../../database/identities';
import { useDatabaseQuery } from '../runtime/queries';

export function useAccounts() {
  return useDatabaseQuery(['accounts'], listAccounts);
}

export function useIdentities() {
  return useDatabaseQuery(['identities'], listIdentities);
}
