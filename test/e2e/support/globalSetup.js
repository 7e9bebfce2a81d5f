import { connectStack, exportProductionBuild, exportWebBuild, startStack, WEB_DIRECTORY } from '../../stack';

const CONTROL_PORT_OFFSET = 2;

async function connectDevStack(port) {
  try {
    return await connectStack(`http://127.0.0.1:${port + CONTROL_PORT_OFFSET}`);
  } catch (cause) {
    throw new Error(`KITHMAIL_PORT is ${port}, but "npm run dev" is not running on that port.`, { cause });
  }
}

async function startTestStack() {
  await exportWebBuild();
  await exportProductionBuild();
  return startStack({ webDirectory: WEB_DIRECTORY });
}

export default async function setUpStack() {
  const devPort = Number(process.env.KITHMAIL_PORT);
  const stack = devPort ? await connectDevStack(devPort) : await startTestStack();
  // Playwright's workers inherit the environment of the global setup.
  process.env.KITHMAIL_CONTROL_URL = stack.controlUrl;
  return stack.stop;
}
