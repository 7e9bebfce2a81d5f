import { useAccounts } from '../accounts/useAccounts';
import { useSetting } from '../runtime/RuntimeContext';

/** Returns the id that the account switcher selects, or null for "All accounts". */
export function useSelectedAccountId() {
  const [accountId] = useSetting('selectedAccountId');
  const { data: accounts = [] } = useAccounts();
  return accounts.some(({ id }) => id === accountId) ? accountId : null;
}
