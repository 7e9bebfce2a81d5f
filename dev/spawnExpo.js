const { spawn } = require('node:child_process');

const DEFAULT_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // Without a terminal, Expo need not download its debugger or announce itself over Bonjour.
  EXPO_UNSTABLE_HEADLESS: process.stdin.isTTY ? '0' : '1',
};

/**
 * Starts the Expo CLI in dev/, without a shell in between, so that the returned process receives signals.
 * @param {string[]} expoArguments
 * @param {Record<string, string>} [environment] Variables in addition to those of this process.
 */
function spawnExpo(expoArguments, environment) {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: __dirname,
    env: { ...DEFAULT_ENVIRONMENT, ...process.env, ...environment },
    stdio: 'inherit',
  });
}

module.exports = { spawnExpo };
