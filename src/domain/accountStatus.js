/** The statuses that deserve a banner, most urgent first. */
const BANNER_PRIORITY = ['signedOut', 'certificateInvalid', 'offline', 'failed', 'backfilling'];

/**
 * Returns the status of an account that has the highest priority.
 * @param {import('../sync/mail/mailSync').SyncStatus & {isLoginRefused: boolean}} [syncStatus]
 */
export function getAccountStatus(account, syncStatus, isOnline) {
  // A refused login reaches `syncStatus` before the account's state is stored and read again.
  if (account.state === 'needsLogin' || syncStatus?.isLoginRefused) return 'signedOut';
  if (!isOnline) return 'offline';
  if (syncStatus?.error)
    return syncStatus.error.code === 'certificate_invalid' ? 'certificateInvalid' : 'failed';
  if (syncStatus?.progress) return 'backfilling';
  return syncStatus?.isRefreshing || !account.hasSynced ? 'refreshing' : 'upToDate';
}

/** Returns the entry whose `status` the banner shows, or undefined. */
export function findMostUrgentEntry(entries) {
  return BANNER_PRIORITY.flatMap((status) => entries.filter((entry) => entry.status === status))[0];
}
