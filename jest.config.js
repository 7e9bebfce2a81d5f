// Date code must not depend on UTC.
process.env.TZ ??= 'Europe/Berlin';

const IGNORED_PATHS = [
  '<rootDir>/server/',
  '<rootDir>/(dev/)?public/',
  '<rootDir>/dev/.state/',
  '<rootDir>/bench/.cache/',
];

// Jest loads CommonJS, so Babel must transform a package that ships only ES modules.
const exemptEsModulePackages = (pattern) => `^(?!.*/(@exodus/bytes|@shopify/flash-list)/).*${pattern}`;

function createPlatformProject(platform) {
  const { transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/{features,navigation,ui,platform/native}/**/*.test.js'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/jest/mockNativeModules.js', '<rootDir>/test/jest/retryInCi.js'],
    transformIgnorePatterns: transformIgnorePatterns.map(exemptEsModulePackages),
    modulePathIgnorePatterns: IGNORED_PATHS,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      transformIgnorePatterns: [exemptEsModulePackages('/node_modules/')],
      testMatch: [
        '<rootDir>/src/{api,database,domain,i18n,sync,platform/web}/**/*.test.js',
        '<rootDir>/dev/**/*.test.js',
      ],
      modulePathIgnorePatterns: IGNORED_PATHS,
    },
    {
      displayName: 'integration',
      transformIgnorePatterns: [exemptEsModulePackages('/node_modules/')],
      testMatch: ['<rootDir>/test/integration/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/jest/retryInCi.js'],
      globalSetup: '<rootDir>/test/integration/support/globalSetup.js',
      globalTeardown: '<rootDir>/test/integration/support/globalTeardown.js',
      modulePathIgnorePatterns: IGNORED_PATHS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
