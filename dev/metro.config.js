const { getDefaultConfig } = require('expo/metro-config');
const { cpSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const appConfig = require('../metro.config');

const publicDirectory = path.join(__dirname, process.env.EXPO_PUBLIC_FOLDER ?? 'public');

// Expo serves static files only from inside the project root, and refuses a symbolic link that leaves it.
cpSync(path.join(appConfig.projectRoot, 'public'), publicDirectory, { recursive: true });

// The local servers have no TLS, and Fast Refresh evaluates each changed module.
const pagePath = path.join(publicDirectory, 'index.html');
const page = readFileSync(pagePath, 'utf8').replace("connect-src 'self'", '$& http: ws:');
const isExport = process.env.NODE_ENV === 'production';
writeFileSync(pagePath, isExport ? page : page.replace("script-src 'self'", "$& 'unsafe-eval'"));

const config = getDefaultConfig(__dirname);
config.watchFolders = [appConfig.projectRoot];
config.resolver.blockList = appConfig.resolver.blockList;

module.exports = config;
