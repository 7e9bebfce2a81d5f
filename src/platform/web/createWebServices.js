import { applyAppearance } from './appearance';
import { connectivity } from './connectivity';
import { openDatabaseDriver } from './databaseDriver';
import { fileDriver } from './fileDriver';
import { incomingLinks } from './incomingLinks';
import { HtmlView } from './HtmlView';
import { disableReferrer, openUrl } from './links';
import { createMemorySecretStore } from './memorySecretStore';
import { createNotifications } from './notifications';
import { createServices } from '../createServices';
import { createFileStore } from '../fileStore';

// A desktop window keeps syncing while it is hidden.
const lifecycle = { isInForeground: () => true, subscribe: () => () => {} };

export function createWebServices() {
  disableReferrer();
  return createServices({
    applyAppearance,
    backgroundTask: null,
    connectivity,
    files: createFileStore(fileDriver),
    incomingLinks,
    HtmlView,
    lifecycle,
    notifications: createNotifications(),
    openUrl,
    openDatabaseDriver,
    secretStore: createMemorySecretStore(),
  });
}
