import { Platform } from 'react-native';

import { applyAppearance } from './appearance';
import { backgroundTask } from './backgroundTask';
import { createConnectivity } from './connectivity';
import { openDatabaseDriver } from './databaseDriver';
import { fileDriver } from './fileDriver';
import { createIncomingLinks } from './incomingLinks';
import { HtmlView } from './HtmlView';
import { lifecycle } from './lifecycle';
import { createNotifications } from './notifications';
import { PdfView } from './PdfView';
import { secretStore } from './secretStore';
import { createServices } from '../createServices';
import { createFileStore } from '../fileStore';

export function createNativeServices() {
  return createServices({
    applyAppearance,
    backgroundTask,
    connectivity: createConnectivity(),
    files: createFileStore(fileDriver),
    incomingLinks: createIncomingLinks(),
    HtmlView,
    PdfView: Platform.OS === 'ios' ? PdfView : undefined,
    lifecycle,
    notifications: createNotifications(),
    openDatabaseDriver,
    secretStore,
  });
}
