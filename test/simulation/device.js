import { addNetworkFaults } from './network';
import { createStorage, DiskFullError } from './storage';
import { createRuntime, startForegroundTasks } from '../../src/sync/runtime';
import { createNodeServices } from '../fakes/createNodeServices';

/** A phone that runs the production runtime. Its database, files and keychain survive a killed process. */
export function createDevice(environment, server) {
  const { random, recordEvent } = environment;
  const storage = createStorage(environment);
  const services = createNodeServices({ createUuid: () => random.drawBytes(16).toString('hex') });
  let currentProcess = null;

  async function startApp() {
    const appProcess = { isKilled: false, remainingStatementCount: Infinity };
    appProcess.exit = new Promise((resolve) => (appProcess.resolveExit = resolve));
    const blockIfKilled = () => (appProcess.isKilled ? new Promise(() => {}) : undefined);

    function countStatement() {
      if (storage.isInTransaction()) appProcess.remainingStatementCount -= 1;
      if (appProcess.remainingStatementCount === 0 && !appProcess.isKilled) killApp();
      return blockIfKilled();
    }

    appProcess.runtime = await createRuntime({
      ...services,
      openDatabaseDriver: async () => storage.openDriver(countStatement),
      createTransport: (options) =>
        addNetworkFaults(
          server.createTransport({ ...options, files: services.files }),
          environment,
          blockIfKilled,
        ),
    });
    appProcess.stopTasks = startForegroundTasks(appProcess.runtime);
    currentProcess = appProcess;
  }

  function killApp() {
    if (!currentProcess) return;
    recordEvent(storage.isInTransaction() ? 'killedInTransaction' : 'killedBetweenTransactions');
    currentProcess.isKilled = true;
    storage.rollBackTransaction();
    currentProcess.stopTasks();
    currentProcess.resolveExit();
    currentProcess = null;
  }

  /** Kills the app before the `statementCount`th next statement inside a transaction, and then resolves. */
  function scheduleKill(statementCount) {
    currentProcess.remainingStatementCount = statementCount;
    return currentProcess.exit;
  }

  /** Runs `action(runtime)` until it ends, the app is killed, or it fails with an error that the UI shows. */
  async function runUserAction(action) {
    if (!currentProcess) return;
    try {
      await Promise.race([currentProcess.exit, action(currentProcess.runtime)]);
    } catch (error) {
      if (!(error instanceof DiskFullError)) throw error;
    }
  }

  return { services, storage, startApp, killApp, scheduleKill, runUserAction };
}
