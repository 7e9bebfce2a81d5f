import { useCallback } from 'react';

import { useOpenLink } from './useOpenLink';
import { chooseUnsubscribeMethod } from '../../domain/content/unsubscribe';
import { i18n } from '../../i18n';
import { requestUnsubscription } from '../../sync/unsubscribe';
import { requestConfirmation, showErrorToast, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

const t = i18n.getFixedT(null, 'content');

function confirmUnsubscription(message, method) {
  const explanation = t(`unsubscribe.${method.kind}.explanation`, {
    target: method.target,
    address: message.receivingAddress,
  });
  return requestConfirmation({
    title: t('unsubscribe.title'),
    message: message.visibility === 'spam' ? `${explanation} ${t('unsubscribe.spamWarning')}` : explanation,
    confirmLabel: t(method.kind === 'web' ? 'unsubscribe.web.action' : 'unsubscribe.action'),
  });
}

/** `body` is null until it has loaded. */
export function canUnsubscribe(body) {
  return Boolean(body?.unsubscribe && chooseUnsubscribeMethod(body.unsubscribe));
}

/** Returns `unsubscribe(message, body)`, which asks first. It requires `canUnsubscribe(body)`. */
export function useUnsubscribe() {
  const runtime = useRuntime();
  const openLink = useOpenLink();
  return useCallback(
    async (message, body) => {
      const method = chooseUnsubscribeMethod(body.unsubscribe);
      if (!(await confirmUnsubscription(message, method))) return;
      const reportSuccess = () => showToast({ message: t(`unsubscribe.${method.kind}.done`) });
      if (method.kind === 'web') await openLink(method.url);
      else await requestUnsubscription(runtime, message, method).then(reportSuccess, showErrorToast);
    },
    [openLink, runtime],
  );
}
