import { useEffect } from 'react';

import { showErrorToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** Reports each change that was rolled back because the server refused it. */
export function useRefusalToasts() {
  const { events } = useRuntime();
  useEffect(() => events.subscribe('operationRefused', ({ error }) => showErrorToast(error)), [events]);
}
