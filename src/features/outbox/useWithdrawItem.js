import { useTranslation } from 'react-i18next';

import { withdrawItem } from '../../sync/outbox/itemActions';
import { requestConfirmation, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns a function that turns an item back into a draft. It resolves with false when that did not happen. */
export function useWithdrawItem() {
  const { t } = useTranslation('composer');
  const runtime = useRuntime();

  return async function withdrawWithConfirmation(item) {
    let outcome = await withdrawItem(runtime, item.id);
    if (outcome === 'possiblySent') {
      if (!(await requestConfirmation(t('outbox.possiblySent', { returnObjects: true })))) return false;
      outcome = await withdrawItem(runtime, item.id, { isDuplicateRiskAccepted: true });
    }
    if (outcome !== 'withdrawn') showToast({ message: t(`outbox.tooLate.${outcome}`) });
    return outcome === 'withdrawn';
  };
}
