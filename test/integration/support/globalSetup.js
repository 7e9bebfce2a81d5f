import { startStack } from '../../stack';

/** Jest's global setup. All test files share this stack, and each test creates its own accounts. */
export default async function startSharedStack() {
  globalThis.sharedStack = await startStack();
  process.env.KITHMAIL_CONTROL_URL = globalThis.sharedStack.controlUrl;
}
