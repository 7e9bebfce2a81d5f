import { setBackgroundColorAsync } from 'expo-system-ui';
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
import { retainSplashScreen } from './splashScreen';
import { createServices } from '../createServices';
import { createFileStore } from '../fileStore';

export function createNativeServices() {
  return createServices({
    applyAppearance,
    backgroundTask,
    connectivity: createConnectivity(),
    files: createFileStore(fileDriver),
    hasDeviceBackup: true,
    hideSplashScreen: retainSplashScreen(),
    incomingLinks: createIncomingLinks(),
    HtmlView,
    PdfView: Platform.OS === 'ios' ? PdfView : undefined,
    lifecycle,
    notifications: createNotifications(),
    openDatabaseDriver,
    secretStore,
    // The window shows behind the app during a rotation.
    setWindowColor: setBackgroundColorAsync,
  });
}
