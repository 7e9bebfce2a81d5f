const { spawn } = require('node:child_process');

const { ROOT_DIRECTORY } = require('./spawnStack');

/**
 * Starts the Expo CLI without a shell in between, so that the returned process receives signals itself.
 * @param {string[]} expoArguments
 */
function spawnExpo(expoArguments) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...process.env },
    stdio: 'inherit',
  });
}

module.exports = { spawnExpo };
