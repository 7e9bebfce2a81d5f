import { registerApp } from './src/registerApp';
import { registerServiceWorker } from './src/platform/web/appUpdates';
import { createWebServices } from './src/platform/web/createWebServices';

registerApp({ ...createWebServices(), appUpdates: registerServiceWorker() });
