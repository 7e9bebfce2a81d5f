const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.blockList = [config.resolver.blockList, /[/\\]\.(venv|state|cache)[/\\]/].flat();
// Babel inlines this variable, and Metro's cache key does not include it.
config.cacheVersion += process.env.EXPO_PUBLIC_SERVER_URL ?? '';

module.exports = config;
