import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { spawnExpo } from '../../dev/spawnExpo';
import { ROOT_DIRECTORY } from '../../dev/spawnStack';

// Expo exports only into its project root.
export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state/web');

async function waitForSuccess(child) {
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) throw new Error(`"${child.spawnargs.join(' ')}" exited with status ${exitCode}.`);
}

export function exportWebBuild() {
  // A running `npm run dev` serves dev/public, whose page has a looser policy.
  const environment = { EXPO_PUBLIC_FOLDER: '.state/public' };
  return waitForSuccess(
    spawnExpo(['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY], environment),
  );
}

/** The build has no default server, so a test cannot reach the one in the developer's environment. */
export function exportProductionBuild() {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_PUBLIC_SERVER_URL: '' };
  return waitForSuccess(spawn('npm', ['run', 'build:web'], { cwd: ROOT_DIRECTORY, env, stdio: 'inherit' }));
}
