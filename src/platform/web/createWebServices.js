import { applyAppearance, setWindowColor } from './appearance';
import { createCloseGuard } from './closeGuard';
import { connectivity } from './connectivity';
import { openDatabaseDriver } from './databaseDriver';
import { fileDriver } from './fileDriver';
import { copyLaunchesToFragment, incomingLinks } from './incomingLinks';
import { HtmlView } from './HtmlView';
import { createIncomingFiles } from './incomingFiles';
import { createKeyboard } from './keyboard';
import { lifecycle } from './lifecycle';
import { openUrl } from './links';
import { createNotifications } from './notifications';
import { createEncryptedSecretStore } from './secretStore';
import { clearSelection } from './selection';
import { trackWindowLock } from './windowLock';
import { createServices } from '../createServices';
import { createFileStore } from '../fileStore';

/** What only a window with a keyboard and a pointer has. */
function createDesktopServices({ passphraseLock }) {
  const closeGuard = createCloseGuard();
  return {
    clearSelection,
    closeGuard,
    incomingFiles: createIncomingFiles(),
    keyboard: createKeyboard(),
    setDocumentLanguage: (language) => document.documentElement.setAttribute('lang', language),
    windowLock: trackWindowLock({
      hasUnsavedChanges: closeGuard.hasUnsavedChanges,
      onAcquired: passphraseLock.refreshState,
    }),
  };
}

export function createWebServices() {
  copyLaunchesToFragment();
  const secretStore = createEncryptedSecretStore(localStorage);
  return createServices({
    applyAppearance,
    backgroundTask: null,
    connectivity,
    desktop: createDesktopServices(secretStore),
    files: createFileStore(fileDriver),
    incomingLinks,
    HtmlView,
    lifecycle,
    notifications: createNotifications(),
    openUrl,
    openDatabaseDriver,
    secretStore,
    setWindowColor,
  });
}
