import { useCallback } from 'react';

import { i18n } from '../../i18n';
import { showErrorToast, showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

export function useCopyText() {
  const { copyText } = useRuntime().services;
  return useCallback(
    (text) => copyText(text).then(() => showToast({ message: i18n.t('content:copied') }), showErrorToast),
    [copyText],
  );
}
