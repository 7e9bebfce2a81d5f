import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { i18n } from '../../i18n';
import { showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

/** While the screen has the focus, passes the assets of dropped and pasted files to `onAssets`. */
export function useIncomingFiles(onAssets) {
  const { desktop } = useRuntime().services;
  useFocusEffect(
    useCallback(
      () =>
        desktop?.incomingFiles.subscribe(({ assets, directoryNames }) => {
          if (assets.length > 0) onAssets(assets);
          if (directoryNames.length > 0)
            showToast({ message: i18n.t('desktop:drop.directories', { names: directoryNames.join(', ') }) });
        }),
      [desktop, onAssets],
    ),
  );
}
