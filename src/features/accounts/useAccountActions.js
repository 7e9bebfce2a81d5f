import { useTranslation } from 'react-i18next';

import { countUnsentObjects } from '../../database/collections/sources';
import { countUnsentMessages } from '../../database/composing/outboxItems';
import { countOperations } from '../../database/operations';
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
    const { messageCount, operationCount, objectCount } = await runtime.database.read(async (connection) => ({
      messageCount: await countUnsentMessages(connection, account.id),
      operationCount: await countOperations(connection, account.id),
      objectCount: await countUnsentObjects(connection, account.id),
    }));
    const paragraphs = [
      messageCount > 0 && t('removal.unsentCount', { count: messageCount }),
      operationCount > 0 && t('removal.unsyncedChanges'),
      t('removal.message', { email: account.email }),
      objectCount > 0 && t('sources:remove.unsentCount', { count: objectCount }),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('removal.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('removal.action'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onRemovalStart?.();
    await removeAccount(runtime, account.id).catch(showErrorToast);
  }

  return { requestSignOut, requestRemoval };
}
