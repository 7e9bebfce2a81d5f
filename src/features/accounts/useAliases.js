import { useTranslation } from 'react-i18next';

import { addAlias, removeAlias } from '../../sync/accounts/aliases';
import { showErrorToast, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

function useAliasChange(applyChange, undoChange, messageKey) {
  const { t } = useTranslation('accounts');
  const runtime = useRuntime();
  return function changeAlias({ accountId, address }) {
    const onPress = () => undoChange(runtime, accountId, address).catch(showErrorToast);
    const toast = { message: t(messageKey, { address }), action: { label: t('general:undo'), onPress } };
    return applyChange(runtime, accountId, address).then(() => showToast(toast), showErrorToast);
  };
}

/** Returns `({accountId, address}) => void`, which adds the alias and offers Undo. */
export function useAddAlias() {
  return useAliasChange(addAlias, removeAlias, 'aliases.added');
}

export function useRemoveAlias() {
  return useAliasChange(removeAlias, addAlias, 'aliases.removed');
}
