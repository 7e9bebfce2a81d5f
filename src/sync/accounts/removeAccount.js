import { PURGE_STEPS } from './purgeSteps';
import {
  deleteNextAccountRows,
  listRemovedAccounts,
  markAccountRemoved,
} from '../../database/accountRemoval';

const BATCH_SIZE = 300;

async function purgeAccount(runtime, account) {
  for (const runStep of PURGE_STEPS) await runStep(runtime, account);
  // One transaction per batch lets the UI's queries run between batches.
  let hasMoreRows = true;
  while (hasMoreRows) {
    hasMoreRows = await runtime.database.write(
      (connection) => deleteNextAccountRows(connection, account.id, BATCH_SIZE),
      { isBulk: true },
    );
  }
}

/** Completes every removal, including one that the end of the process interrupted. */
export async function purgeRemovedAccounts(runtime) {
  for (const account of await runtime.database.read(listRemovedAccounts))
    await purgeAccount(runtime, account);
}

/** Hides the account at once, and resolves when all its data on the device is deleted. */
export async function removeAccount(runtime, accountId) {
  await runtime.database.write((connection) => markAccountRemoved(connection, accountId));
  runtime.transports.discardTransport(accountId);
  // A request that hangs must not delay the purge. Foreign keys refuse whatever it would store afterwards.
  runtime.mailSync.stopAccount(accountId);
  await purgeRemovedAccounts(runtime);
}

/** A foreground task. It has nothing to stop, because a purge may continue in the background. */
export function resumeAccountRemovals(runtime) {
  purgeRemovedAccounts(runtime).catch((error) => console.error('Purging removed accounts failed.', error));
  return () => {};
}
