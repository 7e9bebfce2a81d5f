const { version } = require('./package.json');

module.exports = {
  name: 'Kithmail',
  slug: 'kithmail',
  scheme: 'kithmail',
  version,
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.kithmail', supportsTablet: true },
  android: { package: 'app.kithmail' },
  web: { output: 'single' },
  plugins: ['expo-localization', 'expo-secure-store', 'expo-sqlite'],
};
