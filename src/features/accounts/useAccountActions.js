import { useTranslation } from 'react-i18next';

import { countUnsentMessages } from '../../database/composing/outboxItems';
import { removeAccount } from '../../sync/accounts/removeAccount';
import { signOutOfAccount } from '../../sync/accounts/signOut';
import { requestConfirmation, showErrorToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the handlers that sign out of `account` and remove it, each after a confirmation. */
export function useAccountActions(account, onRemovalStart) {
  const { t } = useTranslation('accounts');
  const runtime = useRuntime();

  async function requestSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message: t('signOut.message', { email: account.email }),
      confirmLabel: t('signOut.action'),
    });
    if (isConfirmed) await signOutOfAccount(runtime, account).catch(showErrorToast);
  }

  async function requestRemoval() {
    const count = await runtime.database.read((connection) => countUnsentMessages(connection, account.id));
    const warning = count > 0 ? `${t('removal.unsentCount', { count })}\n\n` : '';
    const isConfirmed = await requestConfirmation({
      title: t('removal.title'),
      message: warning + t('removal.message', { email: account.email }),
      confirmLabel: t('removal.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemovalStart?.();
    await removeAccount(runtime, account.id).catch(showErrorToast);
  }

  return { requestSignOut, requestRemoval };
}
