import { spawnStack } from '../../dev/spawnStack';
import { connectStack } from './controlClient';

/**
 * Starts a stack on free ports with a temporary database, and returns its control client with `stop`.
 * @param {object} [options]
 * @param {string} [options.webDirectory] An exported web build to serve at `appUrl`.
 * @param {boolean} [options.gatewayOnly] Omits the Celery worker and the LMTP listener.
 * @param {Record<string, string>} [options.environment] For example `{ IMAP_SERVER: 'dovecot' }`.
 */
export async function startStack({ webDirectory, gatewayOnly = false, environment } = {}) {
  const stackArguments = [webDirectory && `--web-directory=${webDirectory}`, gatewayOnly && '--gateway-only'];
  const stackProcess = spawnStack(stackArguments.filter(Boolean), environment);
  const description = await stackProcess.ready;
  if (!description) {
    throw new Error(
      `The stack exited with status ${await stackProcess.exited}; standard error has the cause.`,
    );
  }
  return { ...(await connectStack(description.controlUrl)), stop: stackProcess.stop };
}
