import { useTranslation } from 'react-i18next';

import { useOpenLink } from './useOpenLink';
import { chooseUnsubscribeMethod } from '../../domain/content/unsubscribe';
import { requestUnsubscription } from '../../sync/unsubscribe';
import { requestConfirmation, showErrorToast, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Returns the function that asks and then unsubscribes, or null when the message offers no way to. */
export function useUnsubscribe(message, body) {
  const { t } = useTranslation('content');
  const runtime = useRuntime();
  const openLink = useOpenLink();
  const method = body?.unsubscribe && chooseUnsubscribeMethod(body.unsubscribe);
  if (!method) return null;

  return async function confirmUnsubscription() {
    const explanation = t(`unsubscribe.${method.kind}.explanation`, {
      target: method.target,
      address: message.receivingAddress,
    });
    const isConfirmed = await requestConfirmation({
      title: t('unsubscribe.title'),
      message: message.visibility === 'spam' ? `${explanation} ${t('unsubscribe.spamWarning')}` : explanation,
      confirmLabel: t(method.kind === 'web' ? 'unsubscribe.web.action' : 'unsubscribe.action'),
    });
    if (!isConfirmed) return;
    const reportSuccess = () => showToast({ message: t(`unsubscribe.${method.kind}.done`) });
    if (method.kind === 'web') await openLink(method.url);
    else await requestUnsubscription(runtime, message, method).then(reportSuccess, showErrorToast);
  };
}
