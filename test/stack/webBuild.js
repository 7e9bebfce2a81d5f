import { once } from 'node:events';
import path from 'node:path';

import { spawnExpo } from '../../dev/spawnExpo';
import { ROOT_DIRECTORY } from '../../dev/spawnStack';

// Expo exports only into its project root.
export const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state/web');

export async function exportWebBuild() {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}.`);
}
