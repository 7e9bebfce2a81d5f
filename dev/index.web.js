import { localStorageSecretStore } from './app/localStorageSecretStore';
import { getDevServerUrl } from './app/serverUrl';
import { createWebServices } from '../src/platform/web/createWebServices';
import { registerApp } from '../src/registerApp';

registerApp({
  ...createWebServices(),
  defaultServerUrl: getDevServerUrl(window.location.host),
  allowsHttpServers: true,
  secretStore: localStorageSecretStore,
});
