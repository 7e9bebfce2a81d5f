import { useMutation } from '@tanstack/react-query';

import { useRuntime } from '../runtime/RuntimeContext';

/** Refreshes every account on the user's request. `onFinish` receives true when all of them succeeded. */
export function useRefresh(onFinish) {
  const { mailSync } = useRuntime();
  const { mutate, isPending } = useMutation({
    mutationFn: () => mailSync.refreshAllAccounts(),
    onSuccess: (results) => onFinish?.(results.every(Boolean)),
  });
  return { isRefreshing: isPending, refreshMail: () => mutate() };
}
