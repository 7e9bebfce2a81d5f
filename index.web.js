import { registerApp } from './src/registerApp';
import { createWebServices } from './src/platform/web/createWebServices';

registerApp(createWebServices());
