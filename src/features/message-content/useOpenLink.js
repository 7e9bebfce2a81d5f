import { useCallback } from 'react';

import { isMailtoUrl } from '../../domain/composing/mailto';
import { findHostMismatch, parseLinkUrl } from '../../domain/content/links';
import { i18n } from '../../i18n';
import { requestConfirmation, showToast } from '../../ui/overlays/overlayStore';
import { useOpenComposer } from '../composer/useOpenComposer';
import { useRuntime } from '../runtime/RuntimeContext';

const reportFailure = () => showToast({ message: i18n.t('content:link.failed') });

function confirmMismatch(mismatch) {
  return requestConfirmation({
    title: i18n.t('content:link.mismatchTitle'),
    message: i18n.t('content:link.mismatchMessage', mismatch),
    confirmLabel: i18n.t('content:link.openAnyway'),
    isDestructive: true,
  });
}

/** Returns the function that opens a link of a message. `text` is what the message displays for it. */
export function useOpenLink() {
  const { openUrl } = useRuntime().services;
  const openComposer = useOpenComposer();
  return useCallback(
    async (href, text = '') => {
      const url = parseLinkUrl(href);
      const mismatch = findHostMismatch(href, text);
      if (!url) reportFailure();
      else if (isMailtoUrl(href)) openComposer({ mailtoUrl: href });
      else if (!mismatch || (await confirmMismatch(mismatch))) await openUrl(url.href).catch(reportFailure);
    },
    [openComposer, openUrl],
  );
}
