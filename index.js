import { registerApp } from './src/registerApp';
import { createNativeServices } from './src/platform/native/createNativeServices';

registerApp(createNativeServices());
