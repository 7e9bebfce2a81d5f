import SystemUpdate01Icon from '@hugeicons/core-free-icons/SystemUpdate01Icon';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../ui/Banner';
import { showToast } from '../../ui/overlays/overlayStore';
import { useRuntime } from '../runtime/RuntimeContext';

function WaitingUpdateBanner({ appUpdates, closeGuard }) {
  const { t } = useTranslation('desktop', { keyPrefix: 'update' });
  const isReady = useStore(appUpdates.store, ({ waitingWorker }) => waitingWorker !== null);

  // Cancelling the browser's prompt would leave the old code running on the files of the new version.
  function restartApp() {
    if (closeGuard.hasUnsavedChanges()) showToast({ message: t('unsavedChanges') });
    else appUpdates.applyUpdate();
  }

  return (
    isReady && (
      <Banner
        icon={SystemUpdate01Icon}
        title={t('ready')}
        action={{ label: t('restart'), onPress: restartApp }}
      />
    )
  );
}

/** Offers the version that the service worker has downloaded. */
export function UpdateBanner() {
  const { appUpdates, desktop } = useRuntime().services;
  return appUpdates && <WaitingUpdateBanner appUpdates={appUpdates} closeGuard={desktop.closeGuard} />;
}
