const { getDefaultConfig } = require('expo/metro-config');
const { cpSync } = require('node:fs');
const path = require('node:path');

const appConfig = require('../metro.config');

// Expo serves static files only from inside the project root, and refuses a symbolic link that leaves it.
cpSync(path.join(appConfig.projectRoot, 'public'), path.join(__dirname, 'public'), { recursive: true });

const config = getDefaultConfig(__dirname);
config.watchFolders = [appConfig.projectRoot];
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;
