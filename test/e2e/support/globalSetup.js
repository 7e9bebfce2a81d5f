import { once } from 'node:events';
import path from 'node:path';

import { spawnExpo } from '../../../dev/spawnExpo';
import { ROOT_DIRECTORY } from '../../../dev/spawnStack';
import { connectStack, startStack } from '../../stack';

const CONTROL_PORT_OFFSET = 2;
// Expo exports only into its project root.
const WEB_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/.state/web');

async function exportWebBuild() {
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', WEB_DIRECTORY]);
  const [exitCode] = await once(expo, 'exit');
  if (exitCode !== 0) throw new Error(`expo export exited with status ${exitCode}.`);
}

async function connectDevStack(port) {
  try {
    return await connectStack(`http://127.0.0.1:${port + CONTROL_PORT_OFFSET}`);
  } catch (cause) {
    throw new Error(`KITHMAIL_PORT is ${port}, but "npm run dev" is not running on that port.`, { cause });
  }
}

async function startTestStack() {
  await exportWebBuild();
  return startStack({ webDirectory: WEB_DIRECTORY });
}

export default async function setUpStack() {
  const devPort = Number(process.env.KITHMAIL_PORT);
  const stack = devPort ? await connectDevStack(devPort) : await startTestStack();
  // Playwright's workers inherit the environment of the global setup.
  process.env.KITHMAIL_CONTROL_URL = stack.controlUrl;
  return stack.stop;
}
