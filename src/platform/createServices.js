import AsyncStorage from '@react-native-async-storage/async-storage';
import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';

import { getDeviceLocale } from './deviceLocale';
import { haptics } from './haptics';
import { pickPhoto } from './photoPicker';
import { createHttpTransport } from '../api/httpTransport';

/** Completes a platform's adapters with the services that are the same on every platform. */
export function createServices(adapters) {
  return {
    defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
    settingsStorage: AsyncStorage,
    copyText: setStringAsync,
    openUrl: openURL,
    createUuid: randomUUID,
    getDeviceLocale,
    haptics,
    pickPhoto,
    createTransport: (options) => createHttpTransport({ ...options, files: adapters.files }),
    ...adapters,
  };
}
