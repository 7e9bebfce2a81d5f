import Constants from 'expo-constants';

import { getDevServerUrl } from './app/serverUrl';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { registerApp } from '../src/registerApp';

registerApp({
  ...createNativeServices(),
  defaultServerUrl: getDevServerUrl(Constants.expoConfig.hostUri),
  allowsHttpServers: true,
});
