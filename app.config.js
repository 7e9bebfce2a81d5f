const { version } = require('./package.json');

module.exports = {
  name: 'Kithmail',
  slug: 'kithmail',
  scheme: ['kithmail', 'mailto'],
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kithmail', supportsTablet: true },
  android: {
    package: 'app.kithmail',
    // Without it, Android 12 and later deliver an event's reminder late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    intentFilters: [{ action: 'SENDTO', category: ['DEFAULT'], data: [{ scheme: 'mailto' }] }],
  },
  web: { output: 'single' },
  plugins: [
    'expo-background-task',
    'expo-localization',
    ['expo-notifications', { color: '#0B5FE0' }],
    'expo-secure-store',
    'expo-sqlite',
  ],
};
