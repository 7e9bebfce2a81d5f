const { version } = require('./package.json');

const APP_ID = 'app.kithmail';
const BUILD_NUMBER = process.env.KITHMAIL_BUILD_NUMBER ?? '1';

/** iOS shows this when the user's server is on the local network. */
const LOCAL_NETWORK_PURPOSES = {
  en: 'Kithmail connects to your mail server when it is on this network.',
  de: 'Kithmail verbindet sich mit deinem Mailserver, wenn er in diesem Netzwerk steht.',
  ru: 'Kithmail подключается к вашему почтовому серверу, если он находится в этой сети.',
};

/** App Store review requires this text for an app that links the photo picker. */
const PHOTO_PURPOSES = {
  en: 'Kithmail uses the photo that you choose for a contact.',
  de: 'Kithmail verwendet das Foto, das du für einen Kontakt auswählst.',
  ru: 'Kithmail использует фото, которое вы выбираете для контакта.',
};

/** Expo's template or a library declares these for features that the app does not use. */
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

module.exports = {
  name: 'Kithmail',
  slug: 'kithmail',
  scheme: ['kithmail', 'mailto'],
  version,
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  primaryColor: '#0B5FE0',
  userInterfaceStyle: 'automatic',
  locales: Object.fromEntries(
    Object.entries(LOCAL_NETWORK_PURPOSES).map(([language, purpose]) => [
      language,
      {
        ios: {
          NSLocalNetworkUsageDescription: purpose,
          NSPhotoLibraryUsageDescription: PHOTO_PURPOSES[language],
        },
      },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    icon: { light: './assets/icon.png', dark: './assets/icon-dark.png' },
    config: { usesNonExemptEncryption: false },
    // Signing fails with this entitlement until Apple has granted it to the team.
    entitlements:
      process.env.KITHMAIL_IOS_MAIL_CLIENT === '1' ? { 'com.apple.developer.mail-client': true } : {},
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: LOCAL_NETWORK_PURPOSES.en,
    },
    privacyManifests: { NSPrivacyTracking: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    adaptiveIcon: {
      backgroundImage: './assets/adaptive-background.png',
      foregroundImage: './assets/adaptive-foreground.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    // Without it, Android 12 and later deliver an event's reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    intentFilters: [{ action: 'SENDTO', category: ['DEFAULT'], data: [{ scheme: 'mailto' }] }],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    './plugins/withoutRemotePush',
    './plugins/withBackupRules',
    'expo-background-task',
    [
      'expo-image-picker',
      { photosPermission: PHOTO_PURPOSES.en, cameraPermission: false, microphonePermission: false },
    ],
    ['expo-localization', { supportedLocales: Object.keys(LOCAL_NETWORK_PURPOSES), supportsRTL: false }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: '#0B5FE0' }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 128,
        backgroundColor: '#F5F9FF',
        dark: { image: './assets/splash-icon.png', backgroundColor: '#071427' },
      },
    ],
    'expo-sqlite',
  ],
};
